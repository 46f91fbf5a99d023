import { read } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import sharp from 'sharp';
import { imageProcessor } from '../imageProcessor';

jest.mock('@dr.pogodin/react-native-fs', () => ({ read: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));

const URI = 'file:///cache/screenshot.jpg';
const SIZE = { width: 40, height: 80 };
const WHOLE_REGION = { left: 0, top: 0, ...SIZE };
const REGION = { left: 5, top: 10, width: 20, height: 30 };

afterEach(() => jest.restoreAllMocks());

function createNativeImage(width, height) {
  return {
    width,
    height,
    dispose: jest.fn(),
    rotateAsync: jest.fn(async () => createNativeImage(height, width)),
    cropAsync: jest.fn(async (left, top, right, bottom) =>
      createNativeImage(right - left, bottom - top),
    ),
    resizeAsync: async (newWidth, newHeight) => createNativeImage(newWidth, newHeight),
    saveToTemporaryFileAsync: async format => `/cache/output.${format}`,
    toRawPixelDataAsync: async () => ({
      buffer: new ArrayBuffer(width * height * 4),
      width,
      height,
      pixelFormat: 'BGRA',
    }),
  };
}

/** Makes the libraries read a JPEG with the EXIF `orientation`, and returns its native image. */
async function stubFile(orientation = 1) {
  const jpeg = await sharp({ create: { ...SIZE, channels: 3, background: 'white' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  const nativeImage = createNativeImage(SIZE.width, SIZE.height);
  read.mockResolvedValue(jpeg.toString('latin1'));
  Images.loadFromFileAsync.mockResolvedValue(nativeImage);
  return nativeImage;
}

test('the pixel count comes from the header', async () => {
  await stubFile();

  expect(await imageProcessor.readPixelCount(URI)).toBe(3200);
});

test.each([
  ['android', 90],
  ['ios', 0],
])('on %s, EXIF orientation 6 is applied by a redraw at %i degrees', async (platform, degrees) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const nativeImage = await stubFile(6);

  await imageProcessor.decodeImage(URI);

  expect(nativeImage.rotateAsync).toHaveBeenCalledWith(degrees, false);
});

test('a region is cropped by its corners', async () => {
  const nativeImage = await stubFile();

  await (await imageProcessor.decodeImage(URI)).readPixels(REGION, REGION);

  expect(nativeImage.cropAsync).toHaveBeenCalledWith(5, 10, 25, 40);
});

test('pixels have the output size and the channel order of the library', async () => {
  await stubFile();
  const image = await imageProcessor.decodeImage(URI);

  expect(await image.readPixels(REGION, { width: 2, height: 3 })).toMatchObject({
    width: 2,
    height: 3,
    offsets: { red: 2, green: 1, blue: 0 },
  });
});

test('a crop is freed after use', async () => {
  const nativeImage = await stubFile();

  await (await imageProcessor.decodeImage(URI)).readPixels(REGION, REGION);

  expect((await nativeImage.cropAsync.mock.results[0].value).dispose).toHaveBeenCalled();
});

test('reading the whole image does not free it', async () => {
  const nativeImage = await stubFile();

  await (await imageProcessor.decodeImage(URI)).readPixels(WHOLE_REGION, SIZE);

  expect(nativeImage.dispose).not.toHaveBeenCalled();
});

test('a saved region is returned as a file URI', async () => {
  await stubFile();
  const image = await imageProcessor.decodeImage(URI);

  expect(await image.saveRegion(REGION, REGION, 'png')).toBe('file:///cache/output.png');
});
