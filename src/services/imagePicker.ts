export const MAX_PICKED_IMAGE_COUNT = 20;

export interface ImageSelection {
  /** Temporary files, in the order of selection. Empty when the player cancels. */
  uris: string[];
  /** The number of images past the limit, which older Android pickers do not enforce. */
  omittedCount: number;
}

export interface ImagePicker {
  /** Opens the system photo picker for at most `maxCount` images. */
  pickImages(maxCount: number): Promise<ImageSelection>;
}

export function limitSelection(uris: string[], maxCount: number): ImageSelection {
  return { uris: uris.slice(0, maxCount), omittedCount: Math.max(0, uris.length - maxCount) };
}
