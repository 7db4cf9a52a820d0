import sharp from 'sharp';
import { expect, it } from 'vitest';
import { decodeImage, restrictImageDecoders } from '../../../src/inference/ocr/decodeImage';

restrictImageDecoders();

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 4, background: 'transparent' } });
}

it('applies the EXIF orientation', async () => {
  const bytes = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await decodeImage(bytes)).toMatchObject({ width: 20, height: 40 });
});

it('shrinks a 12 megapixel photo', async () => {
  const { width, height } = await decodeImage(await createImage(4000, 3000).jpeg().toBuffer());
  expect([width, height]).toEqual([2000, 1500]);
});

it('decodes transparent grey as white RGB', async () => {
  const { pixels } = await decodeImage(
    await createImage(1, 1).toColourspace('b-w').png().toBuffer(),
  );
  expect([...pixels]).toEqual([255, 255, 255]);
});

it('refuses too many pixels from the header alone', async () => {
  const bytes = await createImage(8, 8).jpeg().toBuffer();
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(10_000, frameHeaderOffset + 5);
  bytes.writeUInt16BE(10_000, frameHeaderOffset + 7);
  await expect(decodeImage(bytes)).rejects.toMatchObject({ code: 'payload_too_large' });
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a truncated JPEG', (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1000)],
])('refuses %s', async (_, bytes) => {
  await expect(decodeImage(bytes)).rejects.toMatchObject({ code: 'invalid_image' });
});
