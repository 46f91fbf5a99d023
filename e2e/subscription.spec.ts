import { v4 } from 'uuid';
import { createSimulatedPlayer } from '../dev/raids/simulatedPlayer';
import { expect, test } from './support/fixtures';
import { BOSS_ID, createQueuedPlayer } from './support/rooms';
import { completeSignIn } from './support/signIn';

const LOCKED_GATES = {
  queuePosition: 2,
  counterCount: 6,
  hasVillainTeams: false,
  hasPremiumThemes: false,
  hasWidgets: false,
};
const UNLOCKED_GATES = {
  queuePosition: 1,
  counterCount: 30,
  hasVillainTeams: true,
  hasPremiumThemes: true,
  hasWidgets: true,
};

const pressButton = ({ page }, name) => page.getByRole('button', { name }).last().click();
const openTab = ({ page }, name) => page.getByRole('tab', { name }).click();

/** Joins and leaves the queue, in which one free player waits, with the phone's session. */
async function findQueuePosition(phone, server) {
  const { token } = await phone.getState();
  const player = createSimulatedPlayer(server.url, token, 'Subscriber');
  await player.joinQueue(BOSS_ID);
  const { position } = await player.getTicket();
  await player.leave();
  return position;
}

/** Visits each gated screen in turn, without a restart, and returns to Settings. */
async function expectGates(phone, server, expected) {
  const { page } = phone;
  await openTab(phone, 'Raids');
  await pressButton(phone, /Rayquaza/);
  await expect(page.getByLabel(/of the best counter/)).toHaveCount(expected.counterCount);
  await pressButton(phone, 'Back');

  await openTab(phone, 'Guides');
  await expect(page.getByText(/^[123]$/).filter({ visible: true })).toHaveCount(
    expected.hasVillainTeams ? 3 : 0,
  );

  await openTab(phone, 'Settings');
  await pressButton(phone, /^Theme/);
  await expect(page.getByRole('radio', { name: /Retro/ })).toHaveAccessibleName(
    expected.hasPremiumThemes ? /Retro$/ : /Needs Dexday Plus/,
  );
  await pressButton(phone, 'Back');

  await expect
    .poll(async () => (await phone.getState()).widgetTimeline[0].events.length > 0)
    .toBe(expected.hasWidgets);
  expect(await findQueuePosition(phone, server)).toBe(expected.queuePosition);
}

/** The Guides tab stays on a villain's lineup for the rest of the test. */
async function launchSignedIn(phone, server, options = {}) {
  await createQueuedPlayer(server, 'FreePlayer');
  const { token } = await server.call('createUser', {});
  await phone.launch('/villains/sample-rocket-01', { token, ...options });
  await phone.page.getByText('Counter team').waitFor();
}

async function buyPlus(phone) {
  await openTab(phone, 'Settings');
  await pressButton(phone, /^Dexday Plus/);
  await pressButton(phone, /^Subscribe$/);
  await pressButton(phone, 'Done');
}

async function expireSubscription(phone) {
  const { storeSubscription } = await phone.getState();
  await phone.setState({ storeSubscription: { ...storeSubscription, status: 'expired' } });
}

test('buying unlocks all five gates without a restart', async ({ phone, server }) => {
  await launchSignedIn(phone, server);
  await expectGates(phone, server, LOCKED_GATES);

  await buyPlus(phone);

  await expectGates(phone, server, UNLOCKED_GATES);
});

test('restoring unlocks all five gates', async ({ page, phone, server }) => {
  await launchSignedIn(phone, server, { storeSubscription: { id: v4(), status: 'restorable' } });
  await openTab(phone, 'Settings');

  await pressButton(phone, 'Restore purchases');

  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
  await expectGates(phone, server, UNLOCKED_GATES);
});

test('a lapse locks all five gates without a restart', async ({ phone, server }) => {
  await launchSignedIn(phone, server);
  await buyPlus(phone);
  await expectGates(phone, server, UNLOCKED_GATES);

  await expireSubscription(phone);

  await expectGates(phone, server, LOCKED_GATES);
});

test('a lapse replaces a premium theme with a free one', async ({ page, phone, server }) => {
  await launchSignedIn(phone, server);
  await buyPlus(phone);
  await pressButton(phone, /^Theme/);
  await page.getByRole('radio', { name: /Retro/ }).click();
  await page.getByRole('radio', { name: /Retro/, checked: true }).waitFor();

  await expireSubscription(phone);

  await expect(page.getByRole('radio', { name: /System/ })).toBeChecked();
});

test('a signed-out player signs in from the paywall and buys', async ({ page, phone, server }) => {
  await phone.launch('/plus');
  await pressButton(phone, 'Sign in to subscribe');
  await completeSignIn(phone, server, 'trainer@example.com');

  await pressButton(phone, /^Subscribe$/);

  await expect(page.getByText('You have Dexday Plus')).toBeVisible();
});
