import type { InferenceSession, Tensor } from 'onnxruntime-node';

import type { TensorData } from './protobuf';

// ONNX Runtime reads this variable when its library loads. A static import would be hoisted above
// the assignment, so other modules import only types from the package.
process.env.ORT_DISABLE_TELEMETRY = '1';
const runtime = await import('onnxruntime-node');

/** Creates a CPU session from the path or the bytes of an ONNX model. */
export function createSession(
  model: string | Uint8Array,
  threadCount: number,
  overrides: InferenceSession.SessionOptions = {},
): Promise<InferenceSession> {
  const options: InferenceSession.SessionOptions = {
    intraOpNumThreads: threadCount,
    interOpNumThreads: 1,
    graphOptimizationLevel: 'all',
    // An arena never returns the activations of the longest input to the operating system.
    enableCpuMemArena: false,
    // Memory patterns are cached for each input shape, and the shapes differ between requests.
    enableMemPattern: false,
    // Waking a thread takes longer than most operators, so threads spin between operators. They
    // stop soon, because every session has its own pool, which would compete with the active one.
    extra: { session: { intra_op: { spin_duration_us: '200' } } },
    ...overrides,
  };
  // The two branches select different overloads.
  return typeof model === 'string'
    ? runtime.InferenceSession.create(model, options)
    : runtime.InferenceSession.create(model, options);
}

/** Wraps `data` without copying it. The element type follows from the array's type. */
export function createTensor(data: TensorData, shape: readonly number[] = [data.length]): Tensor {
  return new runtime.Tensor(data, shape);
}
