import { playGuest, playHost } from '../dev/raids/playRaid';
import { createSimulatedPlayer, signInNewUser } from '../dev/raids/simulatedPlayer';
import { expect, test } from './support/fixtures';
import {
  BOSS_ID,
  BOSS_PATH,
  createHost,
  createPlayer,
  createQueuedPlayer,
  reconnectPhone,
} from './support/rooms';
import { completeSignIn } from './support/signIn';

const pressButton = ({ page }, name) =>
  page.getByRole('button', { name, exact: true }).last().click();
const getText = ({ page }, text) => page.getByText(text).filter({ visible: true }).last();

async function fillProfile({ page }, trainerName, trainerCode) {
  await page.getByRole('textbox', { name: 'Trainer name' }).fill(trainerName);
  await page.getByRole('textbox', { name: 'Trainer code' }).fill(trainerCode);
}

async function joinQueue(phone, server, trainerName, userOptions = {}) {
  await phone.launch(BOSS_PATH, { token: (await server.call('createUser', userOptions)).token });
  await pressButton(phone, 'Join queue');
  await fillProfile(phone, trainerName, '００００ 3333 4444');
  await pressButton(phone, 'Join queue');
}

test('a host and two guests go from the queue to a closed room', async ({
  phone: host,
  addPhone,
  server,
}) => {
  const guests = [await addPhone(), await addPhone()];
  await joinQueue(guests[0], server, 'EmberKit');
  await expect(getText(guests[0], '#1')).toBeVisible();
  await joinQueue(guests[1], server, 'TidePool9');
  await expect(getText(guests[1], '#2')).toBeVisible();

  await host.launch(BOSS_PATH, { token: (await server.call('createUser', {})).token });
  await pressButton(host, 'Host room');
  await fillProfile(host, 'MossWalker', '0000 1111 2222');
  await pressButton(host, 'Open room');

  for (const guest of guests) {
    await pressButton(guest, 'Copy the host’s code');
    expect((await guest.getState()).clipboardText).toBe('000011112222');
    await pressButton(guest, 'I’m ready');
  }
  await expect(getText(host, 'Everyone is ready')).toBeVisible();
  await pressButton(host, 'Copy the guests’ names');
  expect((await host.getState()).clipboardText).toBe('EmberKit,TidePool9');
  await pressButton(host, 'Start raid');
  for (const guest of guests) {
    await expect(getText(guest, 'The host is sending invites')).toBeVisible();
  }

  await pressButton(host, 'Close room');
  await host.page.getByRole('dialog').getByRole('button', { name: 'Close room' }).click();
  for (const player of [host, ...guests]) {
    await expect(getText(player, 'Room closed')).toBeVisible();
  }
  expect(await server.call('query', 'SELECT FROM tickets WHERE trainer_code IS NOT NULL')).toEqual(
    [],
  );
});

test('acceptance check 9: a subscriber who joins after two free users is first', async ({
  phone,
  server,
}) => {
  await createQueuedPlayer(server, 'First');
  await createQueuedPlayer(server, 'Second');

  await joinQueue(phone, server, 'Subscriber', { isSubscriber: true });

  await expect(getText(phone, /^#1$/)).toBeVisible();
});

test('acceptance check 10: a non-member who requests a room gets no code', async ({ server }) => {
  const host = await createHost(server, 'MossWalker');
  const guest = await createQueuedPlayer(server, 'EmberKit');
  const outsider = await createPlayer(server, 'Outsider');

  const room = await outsider.getRoom((await host.getTicket()).roomId);

  expect(JSON.stringify(room)).not.toMatch(new RegExp(`${host.trainerCode}|${guest.trainerCode}`));
});

test('acceptance check 11: offline, Room shows "Needs connection" and then recovers', async ({
  phone,
  server,
}) => {
  const { token } = await createHost(server, 'MossWalker');

  await phone.launch('/room', { token, isOnline: false });
  await expect(getText(phone, 'Needs connection')).toBeVisible();

  await phone.setState({ isOnline: true });
  await expect(getText(phone, 'MossWalker')).toBeVisible();
});

test('after a restart, the banner leads back to the ticket', async ({ phone, server }) => {
  const { token } = await createQueuedPlayer(server, 'EmberKit');

  await phone.launch('/raids', { token });
  await phone.page.getByRole('button', { name: /#1 in line for Kyogre/ }).click();

  await expect(getText(phone, 'Your place in line')).toBeVisible();
});

test('an expired ticket rejoins with one tap', async ({ phone, server }) => {
  await joinQueue(phone, server, 'EmberKit');
  await expect(getText(phone, 'Your place in line')).toBeVisible();
  await server.call('advanceClock', 600_000);
  await reconnectPhone(phone);

  await pressButton(phone, 'Join the queue again');

  await expect(getText(phone, 'Your place in line')).toBeVisible();
});

test('a signed-out player signs in and returns to the queue form', async ({ phone, server }) => {
  await phone.launch(BOSS_PATH);
  await pressButton(phone, 'Join queue');
  await pressButton(phone, 'Sign in');

  await completeSignIn(phone, server, 'guest@example.com');

  await expect(phone.page.getByRole('textbox', { name: 'Trainer name' })).toBeVisible();
});

test('simulated players finish a raid through the API', async ({ server }) => {
  const [host, guest] = await Promise.all(
    ['Host', 'Guest'].map(async name =>
      createSimulatedPlayer(server.url, await signInNewUser(server.url, server.inboxUrl), name),
    ),
  );
  const options = { pollIntervalMs: 50, log: () => {} };

  await Promise.all([playHost(host, BOSS_ID, options), playGuest(guest, BOSS_ID, options)]);

  expect((await guest.getTicket()).reason).toBe('raid_finished');
});
