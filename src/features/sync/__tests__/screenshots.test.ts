import { buildCreature } from '../../../../dev/samples/buildCreature';
import { MEDIA_PATH_PATTERN } from '../../../../domain/src';
import { startSession } from '../../../store/session';
import { setUpSyncServer } from './setUpSyncServer';

const server = setUpSyncServer();
const PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';
let token;
let phone;

async function saveMega(sourceUri = PNG_URI) {
  const screenshotUri = await phone.services.files.createPermanentCopy(sourceUri);
  const creature = buildCreature({ megaForms: [{ kind: 'mega', megaLevel: 1, screenshotUri }] });
  await phone.saveCreatures([creature]);
  return { creature, screenshotUri };
}

async function listDownloadedImages(accountToken) {
  const tablet = await server.launchDevice({ token: accountToken });
  await tablet.engine.sync();
  return Object.values(tablet.device.getState().imageFiles);
}

function failMediaRequests() {
  phone.transport.fetch = (request, init) =>
    request.url.endsWith('/media')
      ? Promise.reject(new TypeError('Timeout'))
      : fetch(request, init);
}

beforeEach(async () => {
  token = await server.createToken();
  phone = await server.launchDevice({ token });
});

test('an uploaded screenshot is referenced by its media path', async () => {
  await saveMega();
  await phone.engine.sync();
  expect(phone.index.listScreenshotUris()).toEqual([expect.stringMatching(MEDIA_PATH_PATTERN)]);
});

test('another device receives a copy of the screenshot', async () => {
  await saveMega();
  await phone.engine.sync();
  expect(await listDownloadedImages(token)).toEqual([expect.stringMatching(/^data:image\/jpeg/)]);
});

test('a failed upload does not hold back the creature', async () => {
  await saveMega();
  failMediaRequests();
  await phone.engine.sync();
  expect(await server.downloadCreatures(token)).toMatchObject([
    { megaForms: [{ screenshotUri: null }] },
  ]);
});

test("the local URI outlives another device's edit until the upload succeeds", async () => {
  const { screenshotUri } = await saveMega();
  failMediaRequests();
  await phone.engine.sync();
  const tablet = await server.launchDevice({ token });
  await tablet.engine.sync();
  await tablet.saveCreatures([{ ...tablet.index.listCreatures()[0], cp: 600 }]);
  await tablet.engine.sync();
  await phone.engine.sync();
  expect(phone.index.listCreatures()).toMatchObject([{ cp: 600, megaForms: [{ screenshotUri }] }]);
});

test('a refused screenshot is reported and blocks no other', async () => {
  await saveMega('data:text/plain,not an image');
  await saveMega();
  await phone.engine.sync();
  expect(phone.engine.state.getState().refusedScreenshotCount).toBe(1);
  expect(await listDownloadedImages(token)).toHaveLength(1);
});

test('a screenshot follows its creature to another account', async () => {
  await saveMega();
  await phone.engine.sync();
  const otherUser = await server.call('createUser', {});
  await startSession(phone.services, otherUser.token);
  await phone.engine.transferCollection(otherUser.id);
  await phone.engine.sync();
  expect(await listDownloadedImages(otherUser.token)).toHaveLength(1);
});

test('the clean-up deletes only the files that no creature uses', async () => {
  const uploaded = await saveMega();
  await phone.engine.sync();
  const local = await saveMega('data:text/plain,local');
  const deleted = await saveMega('data:text/plain,deleted');
  await phone.deleteCreatures([deleted.creature.id]);
  await phone.engine.cleanUpFiles();
  expect(await phone.services.files.listPermanentUris()).toEqual([
    uploaded.screenshotUri,
    local.screenshotUri,
  ]);
});
