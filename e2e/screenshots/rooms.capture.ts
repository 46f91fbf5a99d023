import { defineCapture } from '../support/capture';
import { seedCollection } from '../support/collection';
import {
  BOSS_ID,
  BOSS_PATH,
  createHost,
  createPlayer,
  createQueuedPlayer,
  reconnectPhone,
} from '../support/rooms';

const COUNTERS = ['zekrom', 'raikou', 'electivire', 'sceptile', 'roserade', 'magnezone'].map(
  speciesId => ({ speciesId, level: 35, fast: null, charged: [] }),
);

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

async function fillProfile(page, t, trainerName, trainerCode) {
  await page.getByRole('textbox', { name: t('rooms:profile.name') }).fill(trainerName);
  await page.getByRole('textbox', { name: t('rooms:profile.code') }).fill(trainerCode);
}

defineCapture('a guest', async ({ page, phone, server, capture, t }) => {
  const waitForText = key => page.getByText(t(key), { exact: true }).last().waitFor();
  const fullRoomHost = await createHost(server, 'DuskRunner', { capacity: 4 });
  for (const name of ['Alpha', 'Beta', 'Gamma']) {
    await createQueuedPlayer(server, name);
  }
  await fullRoomHost.startRoom();
  const otherGuest = await createQueuedPlayer(server, 'EmberKit');
  const guest = await createPlayer(server, 'TidePool9');
  await phone.launch(BOSS_PATH, { token: guest.token });
  await page.getByRole('button', { name: t('rooms:actions.join') }).waitFor();
  await seedCollection(phone, COUNTERS);
  await capture('rooms-boss-actions');

  await pressButton(page, t('rooms:actions.join'));
  await fillProfile(page, t, 'TidePool9', '1234');
  await pressButton(page, t('rooms:actions.join'));
  await capture('rooms-join-form');
  await fillProfile(page, t, 'TidePool9', '0000 3333 4444');
  await pressButton(page, t('rooms:actions.join'));
  await waitForText('rooms:queue.position');
  await capture('rooms-queue');

  await phone.launch('/raids');
  await page.getByText(t('rooms:queue.status', { position: 2, boss: '' }).trim()).waitFor();
  await capture('rooms-banner');

  const host = await createHost(server, 'MossWalker', { capacity: 6 });
  await otherGuest.markReady();
  await phone.launch('/room');
  await waitForText('rooms:room.hostCode');
  await capture('rooms-guest-preparing');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await capture('rooms-guest-prep');

  await pressButton(page, t('rooms:room.ready'));
  await waitForText('rooms:phases.ready.hint');
  await phone.setState({ isOnline: false });
  await page.getByText(t('rooms:disconnected')).scrollIntoViewIfNeeded();
  await capture('rooms-guest-offline');

  await host.leave();
  await phone.launch('/room', { isOnline: true, canRunInBackground: false });
  await waitForText('rooms:requeued.host_left');
  await capture('rooms-queue-returned');

  await createHost(server, 'StormFern', { admitsAutomatically: false });
  await reconnectPhone(phone);
  await waitForText('rooms:phases.pending.hint');
  await capture('rooms-guest-pending');

  await server.call('advanceClock', 900_000);
  await guest.getTicket();
  await server.call('advanceClock', 600_000);
  await reconnectPhone(phone);
  await waitForText('rooms:ended.expired.title');
  await capture('rooms-expired');
});

defineCapture('a host', async ({ page, phone, server, capture, t }) => {
  const waitForText = key => page.getByText(t(key), { exact: true }).last().waitFor();
  const { token } = await createPlayer(server, 'MossWalker');
  await phone.launch(BOSS_PATH, { token });
  await pressButton(page, t('rooms:actions.host'));
  await fillProfile(page, t, 'MossWalker', '0000 1111 2222');
  await page.getByRole('switch').click();
  await capture('rooms-host-form');
  await pressButton(page, t('rooms:entry.open'));
  await waitForText('rooms:phases.gathering.hint');
  await capture('rooms-host-empty');

  const guests = [];
  for (const name of ['EmberKit', 'WWWWWWWWWWWWWWW', 'TidePool9']) {
    guests.push(await createQueuedPlayer(server, name));
  }
  await reconnectPhone(phone);
  for (const guest of guests.slice(0, 2)) {
    const name = t('rooms:members.admitName', { name: guest.trainerName });
    await pressButton(page, name);
    await page.getByRole('button', { name }).waitFor({ state: 'detached' });
    await guest.getTicket();
  }
  await guests[0].markReady();
  await reconnectPhone(phone);
  await waitForText('rooms:room.guestNames');
  await capture('rooms-host-admitting');

  await pressButton(page, t('rooms:room.start'));
  await capture('rooms-host-confirm-start');
  await pressButton(page, t('rooms:confirm.start.action'));
  await page.getByText(t('rooms:phases.inviting.hint')).last().scrollIntoViewIfNeeded();
  await capture('rooms-host-started');

  await phone.launch('/room', { token: guests[0].token });
  await waitForText('rooms:phases.invited.hint');
  await capture('rooms-guest-started');
});

defineCapture('states without a room', async ({ page, phone, server, capture, t }) => {
  await phone.launch('/room');
  await page.getByText(t('rooms:signedOut')).waitFor();
  await capture('rooms-signed-out');

  const player = await createPlayer(server, 'EmberKit', { isSubscriber: true });
  await phone.launch('/room', { token: player.token, isOnline: false });
  await page.getByText(t('needsConnection.title')).last().waitFor();
  await capture('rooms-needs-connection');

  await page.route(`${server.url}/queue/latest`, () => {});
  await phone.launch('/room', { isOnline: true, deniedPermissions: ['notifications'] });
  await page.getByRole('progressbar').last().waitFor();
  await capture('rooms-loading');

  await page.unrouteAll();
  await phone.launch('/room');
  await page.getByText(t('rooms:none.title')).waitFor();
  await capture('rooms-none');

  await player.joinQueue(BOSS_ID);
  await reconnectPhone(phone);
  await page.getByText(t('rooms:background.denied.title')).waitFor();
  await capture('rooms-queue-priority');

  await phone.launch('/trainer');
  await page.getByText(t('rooms:profile.heading')).waitFor();
  await capture('rooms-trainer-profile');
});
