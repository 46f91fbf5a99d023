import {
  readImageHeader,
  RGBA_OFFSETS,
  type ImageRegion,
  type ImageSize,
} from '../../domain/src/index.ts';
import type { ImageFileFormat, ImageProcessor } from '../../src/services/imageProcessor';

const MIME_TYPES: Record<ImageFileFormat, string> = { png: 'image/png', jpg: 'image/jpeg' };

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function createContext({ width, height }: ImageSize): OffscreenCanvasRenderingContext2D {
  return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
}

function drawRegion(bitmap: ImageBitmap, region: ImageRegion, outputSize: ImageSize) {
  const { left, top, width, height } = region;
  const context = createContext(outputSize);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, left, top, width, height, 0, 0, outputSize.width, outputSize.height);
  return context;
}

async function saveContext(context: OffscreenCanvasRenderingContext2D, format: ImageFileFormat) {
  return URL.createObjectURL(await context.canvas.convertToBlob({ type: MIME_TYPES[format] }));
}

/** The image processor for the browser preview. It loads any fetchable URI and saves blob URLs. */
export const canvasImageProcessor: ImageProcessor = {
  async readPixelCount(uri) {
    const blob = await fetchBlob(uri);
    const { width, height } = readImageHeader(new Uint8Array(await blob.arrayBuffer()));
    return width * height;
  },

  async decodeImage(uri) {
    const bitmap = await createImageBitmap(await fetchBlob(uri));
    return {
      width: bitmap.width,
      height: bitmap.height,
      async readPixels(region, { width, height }) {
        const context = drawRegion(bitmap, region, { width, height });
        const data = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
        return { data, width, height, offsets: RGBA_OFFSETS };
      },
      saveRegion: (region, outputSize, format) =>
        saveContext(drawRegion(bitmap, region, outputSize), format),
      dispose: () => bitmap.close(),
    };
  },

  savePixels({ data, width, height }) {
    const context = createContext({ width, height });
    context.putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
    return saveContext(context, 'png');
  },

  deleteTemporaryImage: async uri => URL.revokeObjectURL(uri),
};
