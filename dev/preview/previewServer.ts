import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { Server } from 'node:http';
import path from 'node:path';
import express, { type RequestHandler } from 'express';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
/** Served under `/files/`. */
const STATIC_DIRECTORIES = [
  'src/assets',
  'output/preview',
  'node_modules/tesseract.js',
  'node_modules/tesseract.js-core',
  'node_modules/@tesseract.js-data',
];

interface PreviewServerOptions {
  port: number;
  apiUrl: string;
  bundleUrl: string;
  /** Builds the bundle on request, where it is not a static file. */
  bundler?: RequestHandler;
}

/** Serves the preview's page at every path, so that a path is a deep link. */
export async function startPreviewServer({
  port,
  apiUrl,
  bundleUrl,
  bundler,
}: PreviewServerOptions): Promise<Server> {
  const page = readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('%API_URL%', apiUrl)
    .replace('%BUNDLE_URL%', bundleUrl);
  const app = express();
  for (const directory of STATIC_DIRECTORIES) {
    app.use(`/files/${directory}`, express.static(path.join(PROJECT_DIRECTORY, directory)));
  }
  if (bundler) {
    app.get(/\.(bundle|map)$/, bundler);
  }
  app.use((_request, response) => void response.type('html').send(page));

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
