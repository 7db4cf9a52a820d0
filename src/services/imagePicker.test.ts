import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';

import { createFakeAdapters } from '../../test/fakeAdapters';
import { createExpoImagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_URI = 'file:///cache/ImagePicker/1.heic';
const PICKER_RESULT = {
  canceled: false as const,
  assets: [{ uri: PICKED_URI, width: 0, height: 0 }],
};

function createContext(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format }: { format: string }) => ({
      uri: `encoded.${format}`,
      width,
      height,
    }),
  };
  return {
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
    resize: (size: { width: number }): unknown =>
      createContext(size.width, (height * size.width) / width),
  };
}

function createPicker(width = 1600, height = 1200) {
  const { files } = createFakeAdapters();
  const context = createContext(width, height);
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  jest.mocked(launchCameraAsync).mockResolvedValue(PICKER_RESULT);
  return { picker: createExpoImagePicker(files), files, context };
}

test('re-encodes a small image as JPEG at its own size', async () => {
  const image = await createPicker(800, 600).picker.pickImage('camera');
  expect(image).toEqual({ uri: 'encoded.jpeg', width: 800, height: 600 });
});

test('downscales a large image', async () => {
  const image = await createPicker(4800, 3600).picker.pickImage('camera');
  expect(image).toMatchObject({ width: 2000, height: 1500 });
});

test("deletes the picker's copy even when it cannot be decoded", async () => {
  const { picker, files, context } = createPicker();
  context.renderAsync.mockRejectedValue(new Error('corrupt image'));
  await expect(picker.pickImage('camera')).rejects.toThrow('corrupt image');
  expect(files.deleteFile).toHaveBeenCalledWith(PICKED_URI);
});

test('returns null when the user cancels', async () => {
  const { picker } = createPicker();
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickImage('camera')).toBeNull();
});

test('recovers a pending image', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(PICKER_RESULT);
  expect(await createPicker().picker.recoverImage()).toMatchObject({ uri: 'encoded.jpeg' });
});

test('recovers nothing from a pending error', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'E_PICK', message: 'failed' });
  expect(await createPicker().picker.recoverImage()).toBeNull();
});
