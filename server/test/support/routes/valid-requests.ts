import { buildAdminBoss, buildAdminEvent } from '../admin.ts';
import { IDLE_BOSS_ID, IMAGE } from './private-data.ts';

export function buildUpload(content) {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'image/png' }), 'screenshot.png');
  return form;
}

/** The input of each route that takes any, aimed at the private data where a route allows it. */
function buildInputs({ guest, outsider, creature, room, mediaId, draft, change }) {
  const edit = { ...creature, nickname: 'Edited', updatedAt: '2026-06-01T00:00:00.000Z' };
  const profile = { bossId: IDLE_BOSS_ID, trainerName: 'Visitor', trainerCode: '123456789012' };
  const { speciesId, form, tier, shadow, moves } = buildAdminBoss();
  const ticketInput = { params: { id: guest.ticketId }, token: guest.token };
  const roomInput = { params: { id: room.id } };
  const memberInput = { params: { id: room.id, userId: guest.id } };
  const recordInput = { params: { resource: 'events', id: draft.id } };
  const newEvent = buildAdminEvent({ id: 'new-event' });

  return {
    'GET /artwork/{speciesId}/{form}': {
      params: { speciesId, form },
      query: { size: 192, style: 'color' },
    },
    'GET /bosses/{id}/counters': { params: { id: IDLE_BOSS_ID } },
    'POST /auth/request': { body: { email: 'owner@example.com', language: 'en' } },
    'POST /auth/verify': { body: { email: 'owner@example.com', code: '000000' } },
    'POST /purchases': { body: { store: 'apple', token: `${room.id}.4000000000000.` } },
    'POST /assistant': { body: { question: 'What is on today?', language: 'en', timeZone: 'UTC' } },
    'POST /creatures/batch': {
      body: { creatures: [edit], deletions: [{ id: room.id, updatedAt: edit.updatedAt }] },
    },
    'PUT /creatures/{id}': { params: { id: creature.id }, body: edit },
    'POST /media': { body: buildUpload(IMAGE) },
    'GET /media/{id}': { params: { id: mediaId } },
    'POST /queue': { body: profile, token: outsider.token },
    'GET /queue/{id}': ticketInput,
    'DELETE /queue/{id}': ticketInput,
    'POST /rooms': { body: { ...profile, capacity: 5 }, token: outsider.token },
    'GET /rooms/{id}': roomInput,
    'POST /rooms/{id}/ready': roomInput,
    'POST /rooms/{id}/leave': roomInput,
    'POST /rooms/{id}/start': roomInput,
    'POST /rooms/{id}/close': roomInput,
    'POST /rooms/{id}/members/{userId}/admit': memberInput,
    'DELETE /rooms/{id}/members/{userId}': memberInput,
    'POST /admin/changes/{id}/revert': { params: { id: change.id } },
    'POST /admin/counters': { body: { speciesId, form, tier, shadow, moves } },
    'GET /admin/records/{resource}': { ...recordInput, query: { period: 'all' } },
    'POST /admin/records/{resource}': { ...recordInput, body: newEvent },
    'GET /admin/records/{resource}/{id}': recordInput,
    'DELETE /admin/records/{resource}/{id}': {
      ...recordInput,
      query: { updatedAt: draft.updatedAt },
    },
    'POST /admin/import': { query: { mode: 'apply' }, body: { events: [newEvent] } },
  };
}

/** Returns a well-formed request with the token of a user who may make it. */
export function buildValidRequest({ name, parameters, bodyType, isForEditors }, data) {
  const input = buildInputs(data)[name];
  if (input === undefined && (bodyType || parameters.some(({ required }) => required))) {
    throw new Error(`The route ${name} takes input: add it to buildInputs in valid-requests.ts.`);
  }
  return { token: (isForEditors ? data.editor : data.owner).token, ...input };
}
