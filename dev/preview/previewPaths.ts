export const PREVIEW_ENTRY = 'dev/preview/main';
export const STATIC_BUNDLE_PATH = 'output/preview/main.js';
export const STATIC_BUNDLE_URL = `/files/${STATIC_BUNDLE_PATH}`;
