import { describe, expect, test } from 'vitest';
import { loadSamples } from '../../dev/samples/load-samples.ts';
import { buildAdminBoss, buildAdminEvent, buildAdminGuide, setUpAdmin } from '../support/admin.ts';

const { server, editor, getPublic } = setUpAdmin();

const LATER_END = '2027-03-01T12:00:00.000Z';

describe.each([
  ['events', buildAdminEvent],
  ['bosses', buildAdminBoss],
  ['guides', buildAdminGuide],
])('%s', (resource, build) => {
  test('a draft is hidden from players', async () => {
    await editor.save(resource, build({ isPublished: false }));

    expect(await editor.list(resource)).toHaveLength(1);
    expect(await getPublic(`/${resource}`)).toEqual([]);
  });

  test('a published record reaches players', async () => {
    const { body: draft } = await editor.save(resource, build({ isPublished: false }));

    await editor.save(resource, { ...draft, isPublished: true });

    expect(await getPublic(`/${resource}`)).toMatchObject([{ id: draft.id }]);
  });

  test('a deleted record disappears for players', async () => {
    const { body: record } = await editor.save(resource, build());

    await editor.delete(resource, record);

    expect(await getPublic(`/${resource}`)).toEqual([]);
  });
});

describe('concurrent edits', () => {
  test('only one of several simultaneous edits of a version is stored', async () => {
    const { body: event } = await editor.save('events', buildAdminEvent());

    const replies = await Promise.all(
      ['A', 'B', 'C', 'D'].map(en => editor.save('events', { ...event, name: { en } })),
    );

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409, 409]);
    expect(await editor.list('events')).toEqual([replies.find(reply => reply.status === 200).body]);
  });

  test('the version increases when the clock has moved back', async () => {
    const { body: event } = await editor.save('events', buildAdminEvent());
    server.adapters.clock.advance(-60_000);

    const { body: edited } = await editor.save('events', { ...event, name: { en: 'Edited' } });

    expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(event.updatedAt));
  });

  test('a new record cannot take the id of a stored one', async () => {
    await editor.save('events', buildAdminEvent());

    expect((await editor.save('events', buildAdminEvent())).status).toBe(409);
  });

  test('an edit does not recreate a deleted record', async () => {
    const { body: event } = await editor.save('events', buildAdminEvent());
    await editor.delete('events', event);

    expect((await editor.save('events', event)).status).toBe(409);
  });

  test('a deletion of an outdated version is refused', async () => {
    const { body: event } = await editor.save('events', buildAdminEvent());
    await editor.save('events', { ...event, name: { en: 'Edited' } });

    expect((await editor.delete('events', event)).status).toBe(409);
  });
});

describe('time changes', () => {
  test('a published event moves only with a change note', async () => {
    const { body: event } = await editor.save('events', buildAdminEvent());

    const { body } = await editor.save('events', { ...event, endUtc: LATER_END });

    expect(body.fields).toMatchObject([{ path: 'changeNote' }]);
  });

  test('the note of an earlier change does not count', async () => {
    const { body: event } = await editor.save(
      'events',
      buildAdminEvent({ changeNote: { en: 'Old' } }),
    );

    const { body } = await editor.save('events', { ...event, endUtc: LATER_END });

    expect(body.fields).toMatchObject([{ path: 'changeNote' }]);
  });

  test('a draft moves without a note', async () => {
    const { body: draft } = await editor.save('events', buildAdminEvent({ isPublished: false }));

    expect((await editor.save('events', { ...draft, endUtc: LATER_END })).status).toBe(200);
  });

  test('players receive the previous times and the note', async () => {
    const { body: event } = await editor.save('events', buildAdminEvent());
    const changeNote = { en: 'Extended.' };

    await editor.save('events', { ...event, endUtc: LATER_END, changeNote });

    expect(await getPublic('/events')).toMatchObject([
      { endUtc: LATER_END, changeNote, previousSchedule: { endUtc: event.endUtc } },
    ]);
  });
});

describe('validation', () => {
  const featured = {
    speciesId: 'eevee',
    form: 'normal',
    shinyAvailable: true,
    note: null,
    exclusiveMove: null,
  };

  test.each([
    ['name.en', { name: { en: ' ' } }],
    ['name.ja', { name: { en: 'Name', ja: 'a\0b' } }],
    ['startUtc', { startUtc: 'tomorrow' }],
    ['endUtc', { endUtc: '2020-01-01T00:00:00Z' }],
    ['links.0', { links: ['ftp://example.com'] }],
    ['featured.0.speciesId', { featured: [{ ...featured, form: 'alola' }] }],
    ['featured.0.exclusiveMove', { featured: [{ ...featured, exclusiveMove: 'no_move' }] }],
  ])('reports an invalid %s', async (path, fields) => {
    const { body } = await editor.save('events', buildAdminEvent(fields));

    expect(body.fields).toMatchObject([{ path }]);
  });

  test('refuses a boss whose counters cannot be computed', async () => {
    const { body } = await editor.save('bosses', buildAdminBoss({ speciesId: 'smeargle' }));

    expect(body.fields).toMatchObject([{ path: 'moves' }]);
  });

  test('stores text as it was typed', async () => {
    const name = { en: `<b>O'Hara</b> "&" \\ $1 {{name}}` };

    await editor.save('events', buildAdminEvent({ name }));

    expect(await getPublic('/events')).toMatchObject([{ name }]);
  });
});

test.each([
  ['current', ['open', 'upcoming']],
  ['past', ['ended']],
])('lists the %s records', async (period, expectedIds) => {
  const ends = { ended: '2027-01-01T00:00:00Z', open: null, upcoming: LATER_END };
  for (const [id, validTo] of Object.entries(ends)) {
    await editor.save('guides', buildAdminGuide({ id, validTo }));
  }

  const { body } = await editor.request('GET', `/admin/records/guides?period=${period}`);

  expect(body.map(guide => guide.id)).toEqual(expectedIds);
});

test('players see counters as verified once an editor saves their fingerprint', async () => {
  const { body: ranking } = await editor.request('POST', '/admin/counters', buildAdminBoss());

  await editor.save('bosses', buildAdminBoss({ verifiedFingerprint: ranking.fingerprint }));

  const [boss] = await getPublic('/bosses');
  expect(boss.counters[0]).toEqual({ ...ranking.counters[0], verified: true });
});

test('an editor can withdraw a verification', async () => {
  const { body: ranking } = await editor.request('POST', '/admin/counters', buildAdminBoss());
  await editor.save('bosses', buildAdminBoss({ verifiedFingerprint: ranking.fingerprint }));
  const [verifiedBoss] = await editor.list('bosses');

  await editor.save('bosses', { ...verifiedBoss, verifiedFingerprint: null });

  const [boss] = await getPublic('/bosses');
  expect(boss.counters[0].verified).toBe(false);
});

describe('samples', () => {
  test('an edited sample stops being a sample and survives a reload', async () => {
    await loadSamples(server.app);
    const [sample] = await editor.list('events');
    await editor.save('events', { ...sample, name: { en: 'Edited' } });

    await loadSamples(server.app);

    const [event] = await editor.list('events');
    expect(event).toMatchObject({ name: { en: 'Edited' }, isSample: false });
  });

  test('a deleted sample stays deleted after a reload', async () => {
    await loadSamples(server.app);
    const [sample, ...others] = await editor.list('events');
    await editor.delete('events', sample);

    await loadSamples(server.app);

    expect(await editor.list('events')).toEqual(others);
  });
});
