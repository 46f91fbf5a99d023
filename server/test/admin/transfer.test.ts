import { expect, test } from 'vitest';
import { loadSamples } from '../../dev/samples/load-samples.ts';
import { buildAdminBoss, buildAdminEvent, buildAdminGuide, setUpAdmin } from '../support/admin.ts';

const { server, editor } = setUpAdmin({ MAX_BODY_BYTES: '4000', MAX_IMPORT_BYTES: '500000' });

const importFile = (file, mode = 'apply') =>
  editor.request('POST', `/admin/import?mode=${mode}`, file);
const exportFile = async () => (await editor.request('GET', '/admin/export')).body;

function omitMetadata(file) {
  const isMetadata = key => key === 'updatedAt' || key === 'isSample';
  return JSON.parse(JSON.stringify(file, (key, value) => (isMetadata(key) ? undefined : value)));
}

test('an export imports into an empty database without loss', async () => {
  await loadSamples(server.app);
  const file = await exportFile();
  await server.query('TRUNCATE events, bosses, guides');

  await importFile(file);

  expect(omitMetadata(await exportFile())).toEqual(omitMetadata(file));
});

test('a dry run reports what would change', async () => {
  await editor.save('events', buildAdminEvent());
  await editor.save('guides', buildAdminGuide());

  const { body } = await importFile(
    {
      events: [buildAdminEvent({ name: { en: 'Edited' } })],
      bosses: [buildAdminBoss()],
      guides: [buildAdminGuide()],
    },
    'dry_run',
  );

  expect(body).toEqual({
    created: ['bosses/test-boss'],
    updated: ['events/test-event'],
    unchangedCount: 1,
  });
});

test('a dry run stores nothing', async () => {
  await importFile({ events: [buildAdminEvent()] }, 'dry_run');

  expect(await editor.list('events')).toEqual([]);
});

test('reports every problem by record and field', async () => {
  const { body } = await importFile({
    events: [buildAdminEvent(), buildAdminEvent({ id: 'second', name: {} }), buildAdminEvent(), 7],
    bosses: [buildAdminBoss({ speciesId: 'missing' })],
  });

  expect(body.fields.map(field => field.path)).toEqual([
    'events.1.name.en',
    'events.2.id',
    'events.3',
    'bosses.0.speciesId',
  ]);
});

test('one invalid record prevents the whole import', async () => {
  await importFile({ events: [buildAdminEvent()], guides: [buildAdminGuide({ kind: 'other' })] });

  expect(await editor.list('events')).toEqual([]);
});

test('does not overwrite an edit that is later than the export', async () => {
  const { body: event } = await editor.save('events', buildAdminEvent());
  const file = await exportFile();
  await editor.save('events', { ...event, name: { en: 'Edited' } });

  const { body } = await importFile(file);

  expect(body.fields).toMatchObject([{ path: 'events.0.updatedAt' }]);
});

test('records each imported record as a change', async () => {
  await importFile({ events: [buildAdminEvent()] });

  expect(await editor.listChanges()).toMatchObject([
    { source: 'import', recordId: 'test-event', editorEmail: editor.email },
  ]);
});

test('refuses a misspelled resource name', async () => {
  expect((await importFile({ event: [buildAdminEvent()] })).status).toBe(400);
});

test('refuses a file over MAX_IMPORT_BYTES', async () => {
  expect((await importFile({ events: ['x'.repeat(500_000)] })).status).toBe(413);
});
