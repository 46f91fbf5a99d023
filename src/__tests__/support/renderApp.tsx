import { configure, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createDevice } from '../../../dev/fakes/device';
import { getQueryClient } from '../../api/queryClient';
import { App } from '../../App';

// On a busy machine one render can outlast the default timeout of one second.
configure({ asyncUtilTimeout: 20_000 });

const renderedServices = [];

afterEach(() => {
  // A query's garbage collection timer would keep the Jest process alive.
  renderedServices.splice(0).forEach(services => getQueryClient(services).clear());
});

/** Returns a `fetch` that replies with the value of the request's path in `repliesByPath`. */
export function createFetch(repliesByPath) {
  return async request => {
    const reply = repliesByPath[new URL(request.url).pathname];
    return reply === undefined
      ? Response.json({ code: 'not_found', message: 'No reply is set.' }, { status: 404 })
      : Response.json(reply);
  };
}

/** A `fetch` to a server that never replies. */
export function fetchUntilAborted(_request, { signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

/** Renders the whole app with the fakes, and waits for its first screen. */
export async function renderApp({ deviceState = {}, fetch = createFetch({}), storage } = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  const device = createDevice(deviceState);
  const services = createFakeServices(device, { fetch, storage });
  renderedServices.push(services);
  render(<App services={services} />);
  await screen.findAllByRole(/^(tab|button)$/);
  return { device, services };
}
