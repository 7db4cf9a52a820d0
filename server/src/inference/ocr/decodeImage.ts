import sharp from 'sharp';
import { ServiceError } from '../../serviceError';

/** Admits the 8192 × 6144 output of a 50 megapixel camera. */
const MAX_INPUT_PIXELS = 52_000_000;
const MAX_INPUT_SIDE = 20_000;
const MAX_DECODED_PIXELS = 2000 * 1500;

/** Interleaved 8-bit RGB, or 8-bit grey. */
export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
  channelCount: 1 | 3;
}

/** Leaves the process with JPEG, PNG and WebP decoders only, and with no cache of past images. */
export function restrictImageDecoders(): void {
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
  });
}

/** Applies the EXIF orientation and shrinks the image to the resolution that recognition needs. */
export async function decodeImage(bytes: Uint8Array): Promise<Bitmap> {
  try {
    const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
    const { width, height } = (await image.metadata()).autoOrient;
    if (width * height > MAX_INPUT_PIXELS || Math.max(width, height) > MAX_INPUT_SIDE) {
      throw new ServiceError(
        'payload_too_large',
        `The image exceeds ${MAX_INPUT_PIXELS} pixels, or ${MAX_INPUT_SIDE} on one side.`,
      );
    }
    const scale = Math.min(1, Math.sqrt(MAX_DECODED_PIXELS / (width * height)));
    const { data, info } = await image
      .resize(Math.ceil(width * scale))
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height, channelCount: 3 };
  } catch (error) {
    if (error instanceof ServiceError) throw error;
    throw new ServiceError('invalid_image', 'The file is not a complete JPEG, PNG or WebP image.');
  }
}
