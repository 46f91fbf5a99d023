import type { ImageRegion, ImageSize, PixelImage } from '../../domain/src/index.ts';

export type ImageFileFormat = 'png' | 'jpg';

/** An image in memory, with its EXIF orientation applied. */
export interface DecodedImage extends ImageSize {
  /** Returns the pixels of `region`, resized to `outputSize`. */
  readPixels(region: ImageRegion, outputSize: ImageSize): Promise<PixelImage>;
  /** Writes `region`, resized and without metadata, to a temporary file and returns its URI. */
  saveRegion(region: ImageRegion, outputSize: ImageSize, format: ImageFileFormat): Promise<string>;
  /** Frees the memory. The image is unusable afterwards. */
  dispose(): void;
}

export interface ImageProcessor {
  /** Returns the width times the height without decoding. Rejects when `uri` is not an image. */
  readPixelCount(uri: string): Promise<number>;
  decodeImage(uri: string): Promise<DecodedImage>;
  /** Writes `pixels`, in RGBA order, to a temporary PNG file and returns its URI. */
  savePixels(pixels: PixelImage): Promise<string>;
  /** Deletes a file that `saveRegion` or `savePixels` wrote. */
  deleteTemporaryImage(uri: string): Promise<void>;
}
