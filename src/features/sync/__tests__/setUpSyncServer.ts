import { startRemoteServer } from '../../../../dev/remoteServer';
import { launchSyncDevice } from '../../../../dev/syncDevice';

/** Runs the real server for the tests of the calling file. */
export function setUpSyncServer(settings = {}) {
  let server;
  beforeAll(async () => {
    server = await startRemoteServer(settings);
  });
  afterAll(() => server.stop());

  return {
    call: (...parameters) => server.call(...parameters),
    createToken: async () => (await server.call('createUser', {})).token,
    launchDevice: state => launchSyncDevice(server.url, state),
    /** Starts a new process on what `phone` has stored. */
    restartDevice: (phone, state = {}) =>
      launchSyncDevice(server.url, { ...phone.device.getState(), ...state }, phone.storage),
    /** Returns what a new device of the account receives. */
    async downloadCreatures(token) {
      const phone = await launchSyncDevice(server.url, { token });
      await phone.engine.sync();
      return phone.index.listCreatures();
    },
  };
}

/** A `fetch` whose request reaches the server and whose reply never arrives. */
export async function fetchAndLoseReply(request, init) {
  await (await fetch(request, init)).arrayBuffer();
  throw new TypeError('Network request failed');
}
