import { expect, test } from 'vitest';
import { listOperations, sendRequest } from './support/routes/operations.ts';
import { setUpPrivateData } from './support/routes/private-data.ts';
import { buildUpload, buildValidRequest } from './support/routes/valid-requests.ts';

const { server, data } = setUpPrivateData();

const MALFORMED_PARAMETERS = ['Not a UUID!', 'a\0b', '-1e30', '9'.repeat(101)];
const MALFORMED_VALUES_BY_TYPE = {
  string: ['a\0b', 'a'.repeat(30_000), 1],
  number: [1e30, -1e30, 2 ** 31, 'text'],
  boolean: ['text'],
  object: [true],
};
const OVERSIZED_TEXT = 'a'.repeat(200_000);

/** Yields a copy of `value` for each way to make one of its fields malformed, at any depth. */
function* generateMalformedCopies(value, path = 'body') {
  for (const replacement of MALFORMED_VALUES_BY_TYPE[typeof value]) {
    yield { title: `${path} = ${JSON.stringify(replacement).slice(0, 12)}`, copy: replacement };
  }
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  for (const [key, child] of entries) {
    for (const { title, copy } of generateMalformedCopies(child, `${path}.${key}`)) {
      yield { title, copy: Object.assign(structuredClone(value), { [key]: copy }) };
    }
  }
}

/** A batch upload refuses single records inside a 200 reply, so that the others are stored. */
function isRefusal({ status, code, json }) {
  const isClientError = status >= 400 && status < 500 && typeof code === 'string';
  return (isClientError && code !== 'rate_limited') || json?.rejections?.length > 0;
}

/** Sends each `[title, changes]` over the route's valid request, and lists those not refused. */
async function listAcceptedChanges(operation, changesByTitle) {
  const acceptedTitles = [];
  for (const [title, changes] of changesByTitle) {
    const request = { ...buildValidRequest(operation, data), ...changes };
    const reply = await sendRequest(server, operation, request);
    if (!isRefusal(reply)) {
      acceptedTitles.push(`${title}: ${reply.status}`);
    }
  }
  return acceptedTitles;
}

const JSON_OPERATIONS = listOperations(({ bodyType }) => bodyType === 'application/json');

test.each(listOperations(({ parameters }) => parameters.length > 0))(
  '%s refuses each malformed parameter',
  async (_, operation) => {
    const request = buildValidRequest(operation, data);
    const changes = operation.parameters.flatMap(({ name, in: location }) => {
      const part = location === 'path' ? 'params' : 'query';
      return MALFORMED_PARAMETERS.map(value => [
        `${name} = ${JSON.stringify(value).slice(0, 12)}`,
        { [part]: { ...request[part], [name]: value } },
      ]);
    });

    expect(await listAcceptedChanges(operation, changes)).toEqual([]);
  },
);

test.each(JSON_OPERATIONS)('%s refuses each malformed field', async (_, operation) => {
  const copies = [...generateMalformedCopies(buildValidRequest(operation, data).body)];
  const changes = copies.map(({ title, copy }) => [title, { body: copy }]);

  expect(await listAcceptedChanges(operation, changes)).toEqual([]);
});

test.each(JSON_OPERATIONS)('%s refuses a body that is no JSON object', async (_, operation) => {
  const changes = ['{"broken":', '', 'null', '[]', undefined].map(body => [`${body}`, { body }]);

  expect(await listAcceptedChanges(operation, changes)).toEqual([]);
});

test.each(listOperations(({ bodyType }) => bodyType))(
  '%s refuses an oversized body',
  async (_, operation) => {
    const request = buildValidRequest(operation, data);
    const isUpload = request.body instanceof FormData;
    const body = isUpload ? buildUpload(OVERSIZED_TEXT) : { ...request.body, text: OVERSIZED_TEXT };

    const { code } = await sendRequest(server, operation, { ...request, body });

    expect(code).toBe('payload_too_large');
  },
);
