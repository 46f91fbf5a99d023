import { read, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Images, type Image, type RawPixelData } from 'react-native-nitro-image';
import {
  readImageHeader,
  type ImageHeader,
  type ImageRegion,
  type ImageSize,
  type PixelImage,
} from '../../domain/src/index.ts';
import type { ImageFileFormat, ImageProcessor } from '../services/imageProcessor';

/** Covers the EXIF, XMP and ICC segments that precede a JPEG's size. */
const HEADER_BYTE_COUNT = 256 * 1024;
const JPEG_QUALITY = 85;
/** The clockwise rotation for each EXIF orientation. A screenshot is never mirrored. */
const ROTATION_DEGREES: Record<number, number> = { 3: 180, 6: 90, 8: 270 };

async function readHeader(uri: string): Promise<ImageHeader> {
  // The library's `ascii` is Latin-1: one character for each byte.
  const content = await read(uri, HEADER_BYTE_COUNT, 0, 'ascii');
  const bytes = new Uint8Array(content.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = content.charCodeAt(index);
  }
  return readImageHeader(bytes);
}

/** Android ignores EXIF. iOS keeps it as a flag that crops ignore and that a redraw applies. */
async function loadUprightImage(uri: string): Promise<Image> {
  const degrees = ROTATION_DEGREES[(await readHeader(uri)).orientation];
  const stored = await Images.loadFromFileAsync(uri);
  if (degrees === undefined) {
    return stored;
  }
  try {
    return await stored.rotateAsync(Platform.OS === 'ios' ? 0 : degrees, false);
  } finally {
    stored.dispose();
  }
}

/** Passes the resized `region` to `consume`, then frees the intermediate images. */
async function withRegion<Result>(
  image: Image,
  { left, top, width, height }: ImageRegion,
  outputSize: ImageSize,
  consume: (output: Image) => Promise<Result>,
): Promise<Result> {
  // On Android a crop of the whole image shares its bitmap, and disposing one would free both.
  const isWholeImage = width === image.width && height === image.height;
  const needsResize = outputSize.width !== width || outputSize.height !== height;
  const intermediates: Image[] = [];
  try {
    let output = image;
    if (!isWholeImage) {
      output = await output.cropAsync(left, top, left + width, top + height);
      intermediates.push(output);
    }
    if (needsResize) {
      output = await output.resizeAsync(outputSize.width, outputSize.height);
      intermediates.push(output);
    }
    return await consume(output);
  } finally {
    intermediates.forEach(intermediate => intermediate.dispose());
  }
}

function createPixelImage({ buffer, width, height, pixelFormat }: RawPixelData): PixelImage {
  if (pixelFormat.length !== 4) {
    throw new TypeError(`pixelFormat must have four channels, received ${pixelFormat}`);
  }
  const offsets = {
    red: pixelFormat.indexOf('R'),
    green: pixelFormat.indexOf('G'),
    blue: pixelFormat.indexOf('B'),
  };
  return { data: new Uint8Array(buffer), width, height, offsets };
}

/** Encoding a bitmap writes none of the source file's metadata. */
async function saveImage(image: Image, format: ImageFileFormat): Promise<string> {
  return `file://${await image.saveToTemporaryFileAsync(format, JPEG_QUALITY)}`;
}

export const imageProcessor: ImageProcessor = {
  async readPixelCount(uri) {
    const { width, height } = await readHeader(uri);
    return width * height;
  },

  async decodeImage(uri) {
    const image = await loadUprightImage(uri);
    return {
      width: image.width,
      height: image.height,
      readPixels: (region, outputSize) =>
        withRegion(image, region, outputSize, async output =>
          createPixelImage(await output.toRawPixelDataAsync(false)),
        ),
      saveRegion: (region, outputSize, format) =>
        withRegion(image, region, outputSize, output => saveImage(output, format)),
      dispose: () => image.dispose(),
    };
  },

  async savePixels({ data, width, height }) {
    const buffer = new Uint8Array(data).buffer;
    const image = await Images.loadFromRawPixelDataAsync(
      { buffer, width, height, pixelFormat: 'RGBA' },
      false,
    );
    try {
      return await saveImage(image, 'png');
    } finally {
      image.dispose();
    }
  },

  deleteTemporaryImage: uri => unlink(uri),
};
