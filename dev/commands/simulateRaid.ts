import { parseArgs } from 'node:util';
import { isBossActive } from '../../domain/src';
import { playGuest, playHost } from '../raids/playRaid';
import { createApiClient, createSimulatedPlayer, signInNewUser } from '../raids/simulatedPlayer';

const USAGE =
  'Usage: npm run simulate-raid -- BOSS_ID [--hosts N] [--guests N] [--api URL] [--inbox URL]';
const NAMES = ['MossWalker', 'EmberKit', 'TidePool', 'StormFern', 'DuskRunner', 'PebbleFox'];
const MAX_PLAYER_COUNT = 50;

function parseCount(name: string, text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PLAYER_COUNT) {
    throw new RangeError(`--${name} must be from 0 to ${MAX_PLAYER_COUNT}, received "${text}".`);
  }
  return Number(text);
}

async function listCurrentBossIds(apiUrl: string): Promise<string[]> {
  const { data: bosses = [] } = await createApiClient(apiUrl)
    .GET('/bosses')
    .catch(() => {
      throw new Error(`The API at ${apiUrl} did not answer: start it with \`npm run dev\`.`);
    });
  return bosses.filter(boss => isBossActive(boss, Date.now())).map(({ id }) => id);
}

async function simulateRaid(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      hosts: { type: 'string', default: '0' },
      guests: { type: 'string', default: '0' },
      api: { type: 'string', default: 'http://127.0.0.1:3000' },
      inbox: { type: 'string', default: 'http://127.0.0.1:8025' },
    },
  });
  const hostCount = parseCount('hosts', values.hosts);
  const playerCount = hostCount + parseCount('guests', values.guests);
  const [bossId = ''] = positionals;
  const bossIds = await listCurrentBossIds(values.api);
  if (!bossIds.includes(bossId) || playerCount === 0) {
    throw new RangeError(`${USAGE}\nCurrent bosses: ${bossIds.join(', ')}`);
  }

  const players = await Promise.all(
    Array.from({ length: playerCount }, async (_, index) => {
      const token = await signInNewUser(values.api, values.inbox);
      return createSimulatedPlayer(values.api, token, `${NAMES[index % NAMES.length]}${index + 1}`);
    }),
  );
  // A simulated host who is left behind would hold guests until the room times out.
  const leaveAll = () => Promise.allSettled(players.map(player => player.leave()));
  process.once('SIGINT', () => void leaveAll().then(() => process.exit()));

  const options = { pollIntervalMs: 5000, log: console.log };
  await Promise.all(
    players.map((player, index) =>
      (index < hostCount ? playHost : playGuest)(player, bossId, options).catch(error =>
        console.error(`${player.trainerName} stopped: ${error.message}`),
      ),
    ),
  );
  await leaveAll();
}

simulateRaid().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
