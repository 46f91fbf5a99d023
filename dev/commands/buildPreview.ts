import { buildPreviewBundle } from '../preview/previewBundle';

buildPreviewBundle().catch(error => {
  console.error(error.message);
  process.exit(1);
});
