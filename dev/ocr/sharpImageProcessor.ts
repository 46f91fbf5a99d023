import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { RGBA_OFFSETS, type ImageRegion, type ImageSize } from '../../domain/src/index.ts';
import type { ImageFileFormat, ImageProcessor } from '../../src/services/imageProcessor';

async function saveTemporaryImage(pipeline: Sharp, format: ImageFileFormat): Promise<string> {
  const filePath = path.join(tmpdir(), `dexday-${randomUUID()}.${format}`);
  await pipeline.removeAlpha().toFile(filePath);
  return filePath;
}

function loadPixels(data: Uint8Array, { width, height }: ImageSize): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** The image processor for Node. Its URIs are file paths. */
export const sharpImageProcessor: ImageProcessor = {
  async readPixelCount(uri) {
    const { width, height } = await sharp(uri, { limitInputPixels: false }).metadata();
    return width * height;
  },

  async decodeImage(uri) {
    const { data, info } = await sharp(uri)
      .autoOrient()
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const extractRegion = (region: ImageRegion, { width, height }: ImageSize) =>
      loadPixels(data, info).extract(region).resize(width, height, { fit: 'fill' });
    return {
      width: info.width,
      height: info.height,
      readPixels: async (region, outputSize) => ({
        data: await extractRegion(region, outputSize).raw().toBuffer(),
        width: outputSize.width,
        height: outputSize.height,
        offsets: RGBA_OFFSETS,
      }),
      saveRegion: (region, outputSize, format) =>
        saveTemporaryImage(extractRegion(region, outputSize), format),
      // The garbage collector frees the buffer.
      dispose() {},
    };
  },

  savePixels: pixels => saveTemporaryImage(loadPixels(pixels.data, pixels), 'png'),
  deleteTemporaryImage: uri => rm(uri),
};
