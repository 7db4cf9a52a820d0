import { createSession, createTensor } from '../onnx/session';
import type { Crop, Levels } from './crop';
import { loadOptimizedModel } from './optimizeModel';

/** Runs crops of one size as a batch, and returns the output for each. */
type OcrModel = (crops: Crop[], getLevels: (crop: Crop) => Levels) => Promise<Float32Array[]>;

export async function loadOcrModel(path: string, threadCount: number): Promise<OcrModel> {
  // Input sizes are bounded, so an arena is too, and it avoids page faults and fragmentation.
  const session = await createSession(await loadOptimizedModel(path), threadCount, {
    enableCpuMemArena: true,
  });
  return async (crops, getLevels) => {
    const [{ width, height }] = crops;
    const input = new Float32Array(crops.length * 3 * height * width);
    splitEvenly(input, crops.length).forEach((part, index) =>
      writeInput(part, crops[index], getLevels(crops[index])),
    );
    const outputs = await session.run({ x: createTensor(input, [crops.length, 3, height, width]) });
    return splitEvenly(outputs[session.outputNames[0]].data as Float32Array, crops.length);
  };
}

function splitEvenly(values: Float32Array, partCount: number): Float32Array[] {
  const partLength = values.length / partCount;
  return Array.from({ length: partCount }, (_, index) =>
    values.subarray(index * partLength, (index + 1) * partLength),
  );
}

/** Writes the planes in the models' BGR order, mapping `dark` to -1 and `light` to 1. */
function writeInput(input: Float32Array, crop: Crop, { dark, light }: Levels): void {
  const lookupTable = Float32Array.from({ length: 256 }, (_, level) =>
    Math.min(1, Math.max(-1, (2 * (level - dark)) / (light - dark) - 1)),
  );
  const [red, green = red, blue = red] = crop.planes;
  [blue, green, red].forEach((plane, channel) => {
    for (let index = 0; index < plane.length; index++) {
      input[channel * plane.length + index] = lookupTable[plane[index]];
    }
  });
}
