export { listDraftScreenshotUris } from './store/batchStore';
export { copyScreenshot } from './utils/copyScreenshot';
