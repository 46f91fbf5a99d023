import { expect, test } from 'vitest';
import { buildAdminEvent, setUpAdmin } from '../support/admin.ts';

const { server, editor } = setUpAdmin();

/** Creates an event, applies each edit in turn, and returns the changes, oldest first. */
async function saveEdits(...edits) {
  let event = buildAdminEvent({ name: { en: 'Original' } });
  for (const edit of [{}, ...edits]) {
    event = (await editor.save('events', { ...event, ...edit })).body;
  }
  return (await editor.listChanges()).reverse();
}

test('records an edit with its editor and fields', async () => {
  const [, edit] = await saveEdits({ name: { en: 'Edited' } });

  expect(edit).toMatchObject({
    editorEmail: editor.email,
    changedFields: ['name'],
    before: { name: { en: 'Original' } },
    after: { name: { en: 'Edited' } },
  });
});

test('records nothing for a save without a difference', async () => {
  expect(await saveEdits({})).toHaveLength(1);
});

test("keeps a change after its editor's account is deleted", async () => {
  await saveEdits();
  await server.query('DELETE FROM users WHERE id = $1', [editor.id]);
  Object.assign(editor, await server.createUser({ isEditor: true }));

  expect(await editor.listChanges()).toMatchObject([{ editorEmail: null }]);
});

test('reverting an edit keeps later edits of other fields', async () => {
  const [, rename] = await saveEdits({ name: { en: 'Edited' } }, { ticketed: true });

  await editor.revert(rename);

  expect(await editor.list('events')).toMatchObject([{ name: { en: 'Original' }, ticketed: true }]);
});

test('reverting an edit is refused after a later edit of the same field', async () => {
  const [, rename] = await saveEdits({ name: { en: 'Second' } }, { name: { en: 'Third' } });

  expect((await editor.revert(rename)).status).toBe(409);
});

test('edits of one field can be reverted from the newest to the oldest', async () => {
  const [, second, third] = await saveEdits({ name: { en: 'Second' } }, { name: { en: 'Third' } });

  await editor.revert(third);
  await editor.revert(second);

  expect(await editor.list('events')).toMatchObject([{ name: { en: 'Original' } }]);
});

test('reverting a time change needs no new note', async () => {
  const [creation, move] = await saveEdits({ endUtc: null, changeNote: { en: 'Open end.' } });

  await editor.revert(move);

  expect(await editor.list('events')).toMatchObject([{ endUtc: creation.after.endUtc }]);
});

test('reverting is refused if the result would be invalid', async () => {
  const [, extension] = await saveEdits(
    { endUtc: '2027-06-02T00:00:00Z', changeNote: { en: 'Extended.' }, isPublished: false },
    { startUtc: '2027-06-01T00:00:00Z' },
  );

  expect((await editor.revert(extension)).body.fields).toMatchObject([{ path: 'endUtc' }]);
});

test('reverting a creation deletes the record', async () => {
  const [creation] = await saveEdits();

  await editor.revert(creation);

  expect(await editor.list('events')).toEqual([]);
});

test('reverting a deletion restores the record', async () => {
  const [{ after: event }] = await saveEdits();
  await editor.delete('events', event);

  await editor.revert((await editor.listChanges())[0]);

  expect(await editor.list('events')).toEqual([{ ...event, updatedAt: expect.any(String) }]);
});

test('a revert is recorded as a change', async () => {
  const [creation] = await saveEdits();

  await editor.revert(creation);

  expect((await editor.listChanges())[0]).toMatchObject({ source: 'revert', after: null });
});
