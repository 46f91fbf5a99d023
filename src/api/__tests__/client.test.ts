import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createDevice } from '../../../dev/fakes/device';
import { buildEvent } from '../../../domain/src/events/__tests__/buildEvent';
import { getApi } from '../client';

const MEDIA_OPTIONS = { params: { path: { id: 'media' } }, parseAs: 'blob' };

const createApi = response =>
  getApi(createFakeServices(createDevice(), { fetch: async () => response }));

test('status 200 is not success for a route that answers 204', async () => {
  await expect(createApi(new Response('')).DELETE('/account')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('an HTML page is not accepted as an image', async () => {
  const response = new Response('<html></html>', { headers: { 'content-type': 'text/html' } });

  await expect(createApi(response).GET('/media/{id}', MEDIA_OPTIONS)).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('a list longer than the limit in the OpenAPI file is accepted', async () => {
  const event = buildEvent({ links: Array(100).fill('https://example.com/news') });

  const { data } = await createApi(Response.json([event])).GET('/events');

  expect(data[0].links).toHaveLength(100);
});
