import { setTimeout } from 'node:timers/promises';
import type { Room } from '../../src/api/schema.generated';
import type { SimulatedPlayer } from './simulatedPlayer';

/** The number of polls for which a host keeps a started room open. */
const STARTED_POLL_COUNT = 6;

export interface PlayOptions {
  pollIntervalMs: number;
  log(message: string): void;
}

/** Calls `onRoom` on each poll that finds the player in a room, until the ticket ends. */
async function pollUntilEnded(
  player: SimulatedPlayer,
  { pollIntervalMs, log }: PlayOptions,
  onRoom: (room: Room) => Promise<void>,
): Promise<void> {
  while (true) {
    await setTimeout(pollIntervalMs);
    const { status, roomId, reason } = await player.getTicket();
    if (status === 'expired' || status === 'cancelled') {
      return log(`${player.trainerName} is done: ${reason}`);
    }
    if (roomId) {
      await onRoom(await player.getRoom(roomId));
    }
  }
}

/** Opens a room, starts it once it has guests and all are ready, and closes it later. */
export async function playHost(player: SimulatedPlayer, bossId: string, options: PlayOptions) {
  await player.hostRoom(bossId);
  options.log(`${player.trainerName} is hosting ${bossId}`);
  let startedPollCount = 0;
  await pollUntilEnded(player, options, async ({ status, members }) => {
    if (status === 'started') {
      if (++startedPollCount === STARTED_POLL_COUNT) {
        await player.leave();
      }
    } else if (members.length > 1 && members.every(({ ready }) => ready)) {
      await player.startRoom();
      options.log(`${player.trainerName} started the raid`);
    }
  });
}

/** Joins the queue and gets ready in each room that admits the player. */
export async function playGuest(player: SimulatedPlayer, bossId: string, options: PlayOptions) {
  await player.joinQueue(bossId);
  options.log(`${player.trainerName} joined the queue of ${bossId}`);
  await pollUntilEnded(player, options, async ({ members }) => {
    if (members.some(({ isViewer, state }) => isViewer && state === 'preparing')) {
      await setTimeout(options.pollIntervalMs);
      await player.markReady();
      options.log(`${player.trainerName} is ready`);
    }
  });
}
