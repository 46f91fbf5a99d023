import { createSimulatedPlayer } from '../../dev/raids/simulatedPlayer';

export const BOSS_ID = 'sample-kyogre';
export const BOSS_PATH = `/raids/${BOSS_ID}`;

/** Returns a signed-in player who acts through the API, with the `token` to launch a phone as them. */
export async function createPlayer(server, trainerName: string, userOptions = {}) {
  const { token } = await server.call('createUser', userOptions);
  return { ...createSimulatedPlayer(server.url, token, trainerName), token };
}

export async function createQueuedPlayer(server, trainerName: string, userOptions = {}) {
  const player = await createPlayer(server, trainerName, userOptions);
  await player.joinQueue(BOSS_ID);
  return player;
}

export async function createHost(server, trainerName: string, roomOptions = {}) {
  const player = await createPlayer(server, trainerName);
  await player.hostRoom(BOSS_ID, roomOptions);
  return player;
}

/** Makes the app poll now instead of within 5 s. */
export async function reconnectPhone(phone) {
  await phone.setState({ isOnline: false });
  await phone.setState({ isOnline: true });
}
