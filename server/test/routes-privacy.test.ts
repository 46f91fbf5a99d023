import { describe, expect, test } from 'vitest';
import { listOperations, OPERATIONS, sendRequest } from './support/routes/operations.ts';
import { setUpPrivateData } from './support/routes/private-data.ts';
import { buildValidRequest } from './support/routes/valid-requests.ts';

const { server, data, listRows } = setUpPrivateData();

/** Sends the route's valid request with `token`, and reports what it exposed and changed. */
async function observeRequest(operation, token) {
  const rowsBefore = await listRows();
  const request = { ...buildValidRequest(operation, data), token };
  const { status, text, json } = await sendRequest(server, operation, request);
  const rowsAfter = await listRows();
  // An error message may repeat an id from the path.
  const isEchoed = item => status >= 400 && Object.values(request.params ?? {}).includes(item);
  return {
    status,
    isImage: status === 200 && json === undefined,
    exposedTexts: data.privateTexts.filter(item => text.includes(item) && !isEchoed(item)),
    changedRows: rowsBefore.filter(row => !rowsAfter.includes(row)),
    addedRows: rowsAfter.filter(row => !rowsBefore.includes(row)),
  };
}

test('only the expected routes work without a token', () => {
  const names = OPERATIONS.filter(({ requiresToken }) => !requiresToken).map(({ name }) => name);

  expect(names.sort()).toEqual([
    'GET /artwork/{speciesId}/{form}',
    'GET /bosses',
    'GET /bosses/{id}/counters',
    'GET /events',
    'GET /guides',
    'GET /health',
    'GET /species',
    'POST /auth/request',
    'POST /auth/verify',
  ]);
});

// Without this, the tests below could pass because their requests are malformed or miss the data.
test.each(listOperations())('%s understands the request of these tests', async (_, operation) => {
  const { code } = await sendRequest(server, operation, buildValidRequest(operation, data));

  expect([undefined, 'conflict', 'invalid_code']).toContain(code);
});

describe.each([
  ['no token', undefined],
  ['an unknown token', 'unknown'],
])('with %s', (_title, token) => {
  test.each(listOperations(({ requiresToken }) => requiresToken))(
    '%s gets 401 and has no effect',
    async (_, operation) => {
      expect(await observeRequest(operation, token)).toMatchObject({
        status: 401,
        exposedTexts: [],
        changedRows: [],
        addedRows: [],
      });
    },
  );
});

test.each(listOperations(({ requiresToken }) => !requiresToken))(
  'the public route %s reads and changes nothing private',
  async (_, operation) => {
    expect(await observeRequest(operation)).toMatchObject({ exposedTexts: [], changedRows: [] });
  },
);

test.each(listOperations(({ requiresToken }) => requiresToken))(
  "%s with another user's token reads and changes only that user's data",
  async (_, operation) => {
    const { id, token } = data.outsider;

    const { changedRows, addedRows, ...reply } = await observeRequest(operation, token);

    expect(reply).toMatchObject({ isImage: false, exposedTexts: [] });
    expect(changedRows.filter(row => !row.includes(id))).toEqual([]);
    expect(addedRows.filter(row => row.includes(data.owner.id))).toEqual([]);
  },
);

test.each(listOperations(({ isForEditors }) => isForEditors))(
  "%s gets 403 with a player's token",
  async (_, operation) => {
    expect((await observeRequest(operation, data.owner.token)).status).toBe(403);
  },
);

test.each(['owner', 'guest', 'editor'])('deleting the %s leaves no row of theirs', async role => {
  const { id, trainerCode, request } = data[role];

  await request('DELETE', '/account');

  const identifiers = [id, trainerCode, `${role}@example.com`];
  const rows = await listRows();
  expect(rows.filter(row => identifiers.some(text => row.includes(text)))).toEqual([]);
});
