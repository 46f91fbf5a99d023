import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { loadConfig, runBuild } from 'metro';
import { PREVIEW_ENTRY, STATIC_BUNDLE_PATH } from './previewPaths';

export async function loadPreviewConfig() {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  return { ...config, reporter: { update: () => {} } };
}

/** Writes the bundle that browser tests load. */
export async function buildPreviewBundle(): Promise<void> {
  mkdirSync(path.dirname(STATIC_BUNDLE_PATH), { recursive: true });
  await runBuild(await loadPreviewConfig(), {
    entry: `${PREVIEW_ENTRY}.tsx`,
    out: STATIC_BUNDLE_PATH,
    platform: 'web',
    dev: false,
    minify: false,
  });
}
