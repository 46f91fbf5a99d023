import { readFileSync } from 'node:fs';

const document = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

/** Every route of the OpenAPI file. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { security, parameters = [], requestBody }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    parameters,
    bodyType: requestBody && Object.keys(requestBody.content)[0],
    requiresToken: security === undefined,
    isForEditors: path.startsWith('/admin/'),
  })),
);

/** Returns the test table of the operations that `predicate` accepts. */
export function listOperations(predicate = () => true) {
  return OPERATIONS.filter(predicate).map(operation => [operation.name, operation]);
}

/** Sends `request`, whose `body` is an object, a string or a `FormData`, without a socket. */
export async function sendRequest(server, { method, path }, request) {
  const { params = {}, query = {}, body, token } = request;
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await server.app.inject({
    method,
    url: path.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(params[name])),
    query,
    payload: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  const json = response.headers['content-type']?.includes('json') ? response.json() : undefined;
  return { status: response.statusCode, text: response.body, json, code: json?.code };
}
