const MEDIA_PATH_PREFIX = '/media/';
export const MEDIA_PATH_PATTERN = /^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Whether `screenshotUri` names an uploaded image and not a file on a device. */
export function isMediaPath(screenshotUri: string): boolean {
  return MEDIA_PATH_PATTERN.test(screenshotUri);
}

export function getMediaPath(mediaId: string): string {
  return MEDIA_PATH_PREFIX + mediaId;
}

export function getMediaId(mediaPath: string): string {
  return mediaPath.slice(MEDIA_PATH_PREFIX.length);
}
