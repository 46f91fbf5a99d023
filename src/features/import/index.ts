export { listDraftScreenshotUris } from './store/batchStore';
