import type { RequestHandler } from 'express';
import { createConnectMiddleware } from 'metro';
import { loadPreviewConfig } from '../preview/previewBundle';
import { PREVIEW_ENTRY } from '../preview/previewPaths';
import { startPreviewServer } from '../preview/previewServer';

const PREVIEW_PORT = 8082;

async function startPreview(): Promise<void> {
  const { middleware } = await createConnectMiddleware(await loadPreviewConfig());
  await startPreviewServer({
    port: PREVIEW_PORT,
    apiUrl: process.argv[2]!,
    bundleUrl: `/${PREVIEW_ENTRY}.bundle?platform=web`,
    bundler: middleware as RequestHandler,
  });
  console.log(`Preview: http://localhost:${PREVIEW_PORT}`);
}

void startPreview();
