import { expect, test } from 'vitest';
import { buildEvent } from '../../domain/src/events/__tests__/buildEvent.ts';
import { EventsRepository } from '../src/events/events.repository.ts';
import { setUpServer } from './support/test-server.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = setUpServer({
  IOS_APP_ID: 'ABCDE12345.app.dexday',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});
const unconfiguredServer = setUpServer();

async function getEventPage(fields, headers = {}) {
  await server.app
    .get(EventsRepository)
    .upsert([{ ...buildEvent(), isPublished: true, ...fields }]);
  const { status, body } = await server.request('GET', '/open/events/test-event', { headers });
  return { status, html: body.toString() };
}

test('shows the event in the language that the browser prefers', async () => {
  const { html } = await getEventPage(
    { name: { en: 'Winter Trails', ja: '冬の小道' } },
    { 'accept-language': 'fr, ja;q=0.8, en;q=0.5' },
  );

  expect(html).toContain('<h1>冬の小道</h1>');
});

test('falls back to English for an unsupported language', async () => {
  const { html } = await getEventPage({}, { 'accept-language': 'de' });

  expect(html).toContain('Open in Dexday');
});

test("escapes the editor's text", async () => {
  const text = { en: '"><b>bold</b>' };

  const { html } = await getEventPage({
    name: text,
    bonuses: [text],
    changeNote: text,
    ticketText: text,
    keyTimes: [{ label: text, timeUtc: '2027-01-16T18:00:00Z' }],
  });

  expect(html).not.toContain('<b>');
  expect(html).toContain('<h1>&quot;&gt;&lt;b&gt;bold');
});

test('leaves a local time as it is for every visitor', async () => {
  const { html } = await getEventPage({ localTime: true, startUtc: '2027-01-16T14:00:00Z' });

  expect(html).toMatch(/Sat, Jan 16, 2:00\sPM local/);
  expect(html).not.toContain('data-instant');
});

test('does not reveal a draft', async () => {
  const { status, html } = await getEventPage({ name: { en: 'Secret' }, isPublished: false });

  expect(status).toBe(404);
  expect(html).not.toContain('Secret');
});

test('tells iOS which app opens /open/ links', async () => {
  const { body } = await server.request('GET', '/.well-known/apple-app-site-association');

  expect(body.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.dexday'], components: [{ '/': '/open/*' }] },
  ]);
});

test('tells Android which app and certificate open links', async () => {
  const { body } = await server.request('GET', '/.well-known/assetlinks.json');

  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.dexday',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  'serves no %s without its setting',
  async fileName => {
    const { status } = await unconfiguredServer.request('GET', `/.well-known/${fileName}`);

    expect(status).toBe(404);
  },
);
