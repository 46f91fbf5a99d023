import sharp from 'sharp';
import { expect, test } from 'vitest';
import { getBundledCatalog, RETRO_SHADES } from '../../domain/src/index.ts';
import { catalogSnapshotSchema } from '../src/catalog/catalog.schemas.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer();

test('GET /species has all 1,024 species', async () => {
  const { body } = await server.request('GET', '/species');

  expect(new Set(body.species.map(species => species.dex)).size).toBe(1024);
});

test('the OpenAPI schema declares every field of the snapshot', async () => {
  const { body } = await server.request('GET', '/species');

  expect(catalogSnapshotSchema.parse(body)).toEqual(body);
});

test('GET /species replies 304 to the version that the app bundles', async () => {
  const headers = { 'if-none-match': `W/"${getBundledCatalog().version}"` };

  expect((await server.request('GET', '/species', { headers })).status).toBe(304);
});

test.each(['pikachu/normal', 'charizard/mega_x', 'nidoran_female/normal', 'meowth/alola'])(
  'the artwork of %s is a PNG of the requested size',
  async key => {
    const { body } = await server.request('GET', `/artwork/${key}?size=512`);

    expect(await sharp(body).metadata()).toMatchObject({ format: 'png', width: 512, height: 512 });
  },
);

test('artwork is cacheable', async () => {
  const { headers } = await server.request('GET', '/artwork/pikachu/normal');

  expect(headers.get('cache-control')).toMatch(/^public, max-age=\d+$/);
});

test.each(['pikachu', 'sprigatito'])('another origin may load the reply for %s', async id => {
  const { headers } = await server.request('GET', `/artwork/${id}/normal`);

  expect(headers.get('cross-origin-resource-policy')).toBe('cross-origin');
});

test('retro artwork uses only the four shades', async () => {
  const { body } = await server.request('GET', '/artwork/pikachu/normal?style=retro');

  const pixels = (await sharp(body).ensureAlpha().raw().toBuffer()).toString('hex').match(/.{8}/g);
  const opaqueColors = pixels
    .filter(pixel => pixel.endsWith('ff'))
    .map(pixel => `#${pixel.slice(0, 6).toUpperCase()}`);
  expect(RETRO_SHADES).toEqual(expect.arrayContaining([...new Set(opaqueColors)]));
});

test.each(['sprigatito/normal', 'unknown/normal'])(
  '%s, which has no artwork, gives 404',
  async key => {
    expect(await server.request('GET', `/artwork/${key}`)).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  },
);
