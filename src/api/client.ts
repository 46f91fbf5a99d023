import createClient, { type Middleware } from 'openapi-fetch';
import { memoizeByServices, type Services, useServices } from '../services';
import { expireSession, getTokenStore } from '../store/sessionState';
import { ApiError } from './ApiError';
import { findResponseValidator } from './responseValidation';
import type { ErrorBody, paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 10_000;
const NO_CONTENT = 204;
const NOT_MODIFIED = 304;

/** Returns a `fetch` that fails as `unreachable`. Pass it as a request option for a longer timeout. */
export function createTimeoutFetch({ network }: Services, timeoutMs: number) {
  return async (request: Request): Promise<Response> => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      // React Native resolves `fetch` after the whole body has arrived.
      return await network.fetch(request, { signal: controller.signal });
    } catch (error) {
      throw new ApiError('unreachable', `${request.method} request failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
    }
  };
}

function readJson(response: Response): Promise<unknown> {
  return response
    .clone()
    .json()
    .catch(() => undefined);
}

async function readError(response: Response): Promise<ApiError> {
  const body = (await readJson(response)) as ErrorBody | null | undefined;
  return typeof body?.code === 'string'
    ? new ApiError(body.code, body.message, body)
    : new ApiError('unreachable', `Status ${response.status} has no API error body.`);
}

/** A route without a JSON schema answers with no content or with an image. */
async function isExpectedReply(route: string, response: Response): Promise<boolean> {
  const validator = findResponseValidator(route);
  if (validator) {
    return validator.safeParse(await readJson(response)).success;
  }
  const contentType = response.headers.get('content-type') ?? '';
  return response.status === NO_CONTENT || contentType.startsWith('image/');
}

function createMiddleware(services: Services): Middleware {
  const getAuthorization = () => {
    const { token } = getTokenStore(services).getState();
    return token === null ? undefined : `Bearer ${token}`;
  };

  return {
    onRequest({ request }) {
      const authorization = getAuthorization();
      if (authorization && !request.headers.has('authorization')) {
        request.headers.set('authorization', authorization);
      }
    },

    async onResponse({ request, response, schemaPath }) {
      if (response.status === NOT_MODIFIED) {
        return;
      }
      if (!response.ok) {
        const error = await readError(response);
        if (
          error.code === 'unauthorized' &&
          request.headers.get('authorization') === getAuthorization()
        ) {
          await expireSession(services);
        }
        throw error;
      }
      const route = `${request.method} ${schemaPath}`;
      if (!(await isExpectedReply(route, response))) {
        throw new ApiError('unreachable', `The reply to ${route} does not match its schema.`);
      }
    },
  };
}

/** The typed client. A call rejects with an `ApiError` unless the reply matches the OpenAPI file. */
export const getApi = memoizeByServices(services => {
  const client = createClient<paths>({
    baseUrl: services.network.apiUrl,
    fetch: createTimeoutFetch(services, DEFAULT_TIMEOUT_MS),
  });
  client.use(createMiddleware(services));
  return client;
});

export type Api = ReturnType<typeof getApi>;

export function useApi(): Api {
  return getApi(useServices());
}

/** Returns the body of a call to a route that replies with JSON. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new ApiError('unreachable', 'The reply has no body.');
  }
  return data;
}
