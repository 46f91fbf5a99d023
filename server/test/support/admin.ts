import { beforeEach } from 'vitest';
import { buildEvent } from '../../../domain/src/events/__tests__/buildEvent.ts';
import { setUpServer } from './test-server.ts';
import { START_TIME } from './test-time.ts';

export function buildAdminEvent(fields = {}) {
  const { updatedAt: _updatedAt, ...event } = buildEvent();
  return { ...event, isPublished: true, ...fields };
}

export function buildAdminBoss(fields = {}) {
  return {
    id: 'test-boss',
    speciesId: 'rayquaza',
    form: 'normal',
    tier: '5',
    shadow: false,
    shiny: true,
    moves: [],
    activeFrom: '2027-01-11T06:00:00.000Z',
    activeTo: '2027-01-18T22:00:00.000Z',
    localTime: true,
    isPublished: true,
    ...fields,
  };
}

export function buildAdminGuide(fields = {}) {
  const payload = { code: 'WINTER27', reward: { en: '10 Poké Balls' } };
  return { id: 'test-guide', kind: 'promo', payload, validTo: null, isPublished: true, ...fields };
}

/** Runs a server whose content is empty at the start of each test, and acts as one editor. */
export function setUpAdmin(settings = {}) {
  const server = setUpServer(settings);
  const editor = {
    request: (method, path, body?) => server.request(method, path, { token: editor.token, body }),
    save: (resource, record) => editor.request('POST', `/admin/records/${resource}`, record),
    delete: (resource, { id, updatedAt }) =>
      editor.request('DELETE', `/admin/records/${resource}/${id}?updatedAt=${updatedAt}`),
    list: async resource => (await editor.request('GET', `/admin/records/${resource}`)).body,
    listChanges: async () => (await editor.request('GET', '/admin/changes')).body.changes,
    revert: change => editor.request('POST', `/admin/changes/${change.id}/revert`),
  };

  beforeEach(async () => {
    server.adapters.clock.setNow(START_TIME);
    await server.query(
      'TRUNCATE events, bosses, guides, form_releases, catalog_snapshots, content_changes',
    );
    Object.assign(editor, await server.createUser({ isEditor: true }));
  });
  return { server, editor, getPublic: async path => (await server.request('GET', path)).body };
}
