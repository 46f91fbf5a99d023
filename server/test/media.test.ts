import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { HOUR_MS } from '../../domain/src/index.ts';
import { MediaService } from '../src/media/media.service.ts';
import { buildCreature } from './support/build-creature.ts';
import { setUpServer } from './support/test-server.ts';

// The quota holds two of the images that `createImage` returns.
const server = setUpServer({ MEDIA_QUOTA_BYTES: '700', MAX_MEDIA_PIXEL_COUNT: '10000' });
const MAX_MEDIA_BYTES = 10 * 1024 * 1024;
let token;

const createImage = (background = 'red', width = 8) =>
  sharp({ create: { width, height: 8, channels: 3, background } });
const createPng = (background?, width?) => createImage(background, width).png().toBuffer();
const getMedia = uri => server.request('GET', uri, { token });

async function postMedia(body, headers = {}) {
  const response = await fetch(`${server.url}/media`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
  return { status: response.status, ...(await response.json()) };
}

function uploadFile(content) {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'image/png' }), 'screenshot.png');
  return postMedia(form);
}

async function runCleanUpTwice(intervalHours) {
  await server.app.get(MediaService).deleteUnreferencedMedia();
  server.adapters.clock.advance(intervalHours * HOUR_MS);
  await server.app.get(MediaService).deleteUnreferencedMedia();
}

beforeEach(async () => {
  ({ token } = await server.createUser());
});

test('an image is stored as a JPEG without its metadata', async () => {
  const image = createImage().withExif({ IFD0: { Artist: 'Trainer' } });
  const { uri } = await uploadFile(await image.png().toBuffer());
  const { format, exif } = await sharp((await getMedia(uri)).body).metadata();
  expect([format, exif]).toEqual(['jpeg', undefined]);
});

test('another account cannot read an image', async () => {
  const { uri } = await uploadFile(await createPng());
  ({ token } = await server.createUser());
  expect((await getMedia(uri)).status).toBe(404);
});

test('a repeated upload returns the same id', async () => {
  const content = await createPng();
  const { id } = await uploadFile(content);
  expect(await uploadFile(content)).toMatchObject({ status: 200, id });
});

test.each([
  ['text', async () => 'not an image'],
  ['an empty file', async () => ''],
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ['a truncated PNG', async () => (await createPng()).subarray(0, 70)],
])('%s labelled as PNG is refused', async (_, createContent) => {
  expect((await uploadFile(await createContent())).code).toBe('unsupported_media_type');
});

test.each([
  [MAX_MEDIA_BYTES, 200],
  [MAX_MEDIA_BYTES + 1, 413],
])('a file of %i bytes gives status %i', async (byteCount, expectedStatus) => {
  const content = Buffer.concat([await createPng()], byteCount);
  expect((await uploadFile(content)).status).toBe(expectedStatus);
});

test('an image with too many pixels is refused', async () => {
  expect((await uploadFile(await createPng('red', 2000))).code).toBe('payload_too_large');
});

test.each([
  ['multipart/form-data; boundary=x', '--x\r\nbroken', 400],
  ['multipart/form-data', 'no boundary', 400],
  ['application/json', '{}', 415],
])('a malformed %s body is a client error', async (contentType, body, expectedStatus) => {
  expect((await postMedia(body, { 'content-type': contentType })).status).toBe(expectedStatus);
});

test('concurrent uploads stay within the quota', async () => {
  const results = await Promise.all(
    ['red', 'green', 'blue', 'white'].map(async color => uploadFile(await createPng(color))),
  );
  expect(results.filter(({ code }) => code === 'quota_exceeded')).toHaveLength(2);
});

test.each([
  [23, 200],
  [25, 404],
])('an image unreferenced for %i hours gives status %i', async (hours, expectedStatus) => {
  const { uri } = await uploadFile(await createPng());
  await runCleanUpTwice(hours);
  expect((await getMedia(uri)).status).toBe(expectedStatus);
});

test('an image that a creature references is kept', async () => {
  const { uri } = await uploadFile(await createPng());
  const body = buildCreature({ megaForms: [{ kind: 'mega', megaLevel: 1, screenshotUri: uri }] });
  await server.request('PUT', `/creatures/${body.id}`, { token, body });
  await runCleanUpTwice(25);
  expect((await getMedia(uri)).status).toBe(200);
});
