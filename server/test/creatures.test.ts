import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { buildCreature } from './support/build-creature.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer({ SYNC_PAGE_SIZE: '3', MAX_COLLECTION_RECORD_COUNT: '5' });
const EARLIER = '2025-01-01T00:00:00.000Z';
const LATER = '2026-06-01T00:00:00.000Z';
const FUTURE = '2099-01-01T00:00:00.000Z';
let token;

const putCreature = body => server.request('PUT', `/creatures/${body.id}`, { token, body });
const uploadBatch = body => server.request('POST', '/creatures/batch', { token, body });
const downloadPage = async (cursor = 0) =>
  (await server.request('GET', `/creatures?cursor=${cursor}`, { token })).body;
const buildCreatures = length => Array.from({ length }, () => buildCreature());
const getServerTime = () => server.adapters.clock.getNow().toISOString();

beforeEach(async () => {
  ({ token } = await server.createUser());
});

test('a saved creature is downloaded unchanged', async () => {
  const creature = buildCreature({ nickname: 'ピカ "1" \\ 😀', caughtDate: '2024-05-01' });
  await putCreature(creature);
  expect((await downloadPage()).creatures).toEqual([creature]);
});

test('a species and moves that the catalog lacks are accepted', async () => {
  const creature = buildCreature({ speciesId: 'new_species', fast: 'new_move' });
  expect((await putCreature(creature)).status).toBe(200);
});

test('a newer updatedAt replaces the stored version', async () => {
  const creature = buildCreature();
  await putCreature(creature);
  await putCreature({ ...creature, cp: 600, updatedAt: LATER });
  expect((await downloadPage()).creatures).toMatchObject([{ cp: 600 }]);
});

test('an older updatedAt is answered with the stored version', async () => {
  const creature = buildCreature();
  await putCreature(creature);
  expect((await putCreature({ ...creature, cp: 600, updatedAt: EARLIER })).body).toMatchObject(
    creature,
  );
});

test('a repeated upload creates no revision', async () => {
  const creatures = buildCreatures(2);
  await uploadBatch({ creatures });
  expect((await uploadBatch({ creatures })).body).toMatchObject({ previousCursor: 2, cursor: 2 });
});

test('an older copy does not bring back a deleted creature', async () => {
  const creature = buildCreature();
  const deletions = [{ id: creature.id, updatedAt: LATER }];
  await uploadBatch({ deletions });
  expect((await putCreature(creature)).status).toBe(409);
  expect(await downloadPage()).toMatchObject({ creatures: [], deletions });
});

test('an older deletion leaves the creature', async () => {
  const creature = buildCreature();
  await putCreature(creature);
  await uploadBatch({ deletions: [{ id: creature.id, updatedAt: EARLIER }] });
  expect((await downloadPage()).creatures).toEqual([creature]);
});

test('a future updatedAt is clamped to the server time', async () => {
  const { body } = await putCreature(buildCreature({ updatedAt: FUTURE }));
  expect(body.updatedAt).toBe(getServerTime());
});

test('repeating a clamped write does not overwrite a later edit', async () => {
  const creature = buildCreature({ updatedAt: FUTURE });
  await putCreature(creature);
  server.adapters.clock.advance(1000);
  await putCreature({ ...creature, cp: 600, updatedAt: getServerTime() });
  expect((await putCreature(creature)).body.cp).toBe(600);
});

test.each([
  ['newer', LATER, [false, true]],
  ['older', EARLIER, [true, false]],
])('the latest buddy remains when a %s one is uploaded', async (_, updatedAt, expectedFlags) => {
  await putCreature(buildCreature({ isBuddy: true }));
  await putCreature(buildCreature({ isBuddy: true, updatedAt }));
  expect((await downloadPage()).creatures.map(({ isBuddy }) => isBuddy)).toEqual(expectedFlags);
});

test.each([
  ['an IV of 16', { ivAtk: 16 }],
  ['a NUL character', { nickname: 'a\u0000' }],
  ['a lone surrogate', { nickname: '\ud83d' }],
  ['shadow with purified', { status: ['shadow', 'purified'] }],
  ['the year 0', { updatedAt: '0000-01-01T00:00:00.000Z' }],
  ['a malformed id', { id: 'abc' }],
  ['an offset that passes the year 9999', { updatedAt: '9999-12-31T23:00:00-05:00' }],
  ['a time without a zone', { updatedAt: '2026-01-01T00:00:00' }],
])('a record with %s is rejected without blocking the batch', async (_, fields) => {
  const [invalid, valid] = [buildCreature(fields), buildCreature()];
  const { body } = await uploadBatch({ creatures: [invalid, valid] });
  expect(body.rejections).toEqual([{ id: invalid.id, code: 'invalid_request' }]);
  expect((await downloadPage()).creatures).toEqual([valid]);
});

test("PUT takes a creature without a nickname, and answers with the token's ownerId", async () => {
  const user = await server.createUser();
  token = user.token;
  const { body } = await putCreature(buildCreature({ nickname: undefined, ownerId: null }));
  expect(body).toMatchObject({ nickname: null, ownerId: user.id });
});

test('a local screenshotUri is stored as null', async () => {
  const megaForm = { kind: 'mega', megaLevel: 1, screenshotUri: 'file:///private/mega.png' };

  await putCreature(buildCreature({ megaForms: [megaForm] }));

  const [creature] = (await downloadPage()).creatures;
  expect(creature.megaForms).toEqual([{ ...megaForm, screenshotUri: null }]);
});

test.each(['createdAt', 'updatedAt'])('%s with an offset is stored in UTC', async field => {
  await putCreature(buildCreature({ [field]: '2026-01-01T09:00:00+09:00' }));

  expect((await downloadPage()).creatures).toMatchObject([{ [field]: '2026-01-01T00:00:00.000Z' }]);
});

test('an upper-case id is stored in lower case', async () => {
  const creature = buildCreature();

  await putCreature({ ...creature, id: creature.id.toUpperCase() });

  expect((await downloadPage()).creatures).toEqual([creature]);
});

test('PUT names the invalid field', async () => {
  const { status, body } = await putCreature(buildCreature({ ivAtk: 16 }));
  expect([status, body.fields]).toEqual([400, [{ path: 'ivAtk', message: 'out_of_range' }]]);
});

test('a batch of over 1,000 records is refused without validating them', async () => {
  const { body } = await uploadBatch({ creatures: Array(1001).fill('invalid') });

  expect(body.fields).toMatchObject([{ path: 'creatures' }]);
});

test.each(['charged', 'status', 'megaForms'])(
  'too many items in %s are refused without validating them',
  async path => {
    const { body } = await putCreature(buildCreature({ [path]: Array(10).fill(0) }));

    expect(body.fields).toMatchObject([{ path }]);
  },
);

test('the newest version of an id that a batch repeats is stored', async () => {
  const creature = buildCreature();
  await uploadBatch({ creatures: [{ ...creature, cp: 600, updatedAt: LATER }, creature] });
  expect((await downloadPage()).creatures).toMatchObject([{ cp: 600 }]);
});

test('only the records over the limit are rejected', async () => {
  const creatures = buildCreatures(6);
  const { body } = await uploadBatch({ creatures });
  expect(body.rejections).toEqual([{ id: creatures[5].id, code: 'quota_exceeded' }]);
});

test('the cursor pages through every record once', async () => {
  const creatures = buildCreatures(5);
  await uploadBatch({ creatures });
  const firstPage = await downloadPage();
  const secondPage = await downloadPage(firstPage.cursor);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.creatures, ...secondPage.creatures]).toEqual(creatures);
});

test("another account's write to the same id changes nothing", async () => {
  const creature = buildCreature();
  await putCreature(creature);
  await server.request('PUT', `/creatures/${creature.id}`, {
    token: (await server.createUser()).token,
    body: { ...creature, cp: 600, updatedAt: LATER },
  });
  expect((await downloadPage()).creatures).toEqual([creature]);
});

test('an upload for another ownerId is refused', async () => {
  const { status } = await uploadBatch({ ownerId: randomUUID(), creatures: buildCreatures(1) });
  expect(status).toBe(409);
});
