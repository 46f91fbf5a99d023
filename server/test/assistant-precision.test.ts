import { beforeAll, expect, test } from 'vitest';
import { loadSamples } from '../dev/samples/load-samples.ts';
import { EVALUATION_TIME } from './assistant/evaluate.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer({ ASSISTANT_DAILY_LIMIT: '1000' });
let token;

beforeAll(async () => {
  server.adapters.clock.setNow(EVALUATION_TIME);
  await loadSamples(server.app);
  ({ token } = await server.createUser());
});

async function getReply(question, language = 'en', context?) {
  const body = { question, language, timeZone: 'UTC', context };
  return (await server.request('POST', '/assistant', { token, body })).body;
}

test.each([
  ['what were the raid bosses', 'en'],
  ['what was on monday', 'en'],
  ['quién fue la hora destacada', 'es'],
  ['o que tinha no ovo de 10km', 'pt-BR'],
  ['レイドボスは何だった？', 'ja'],
])('the past tense of "%s" is not answered with current records', async (question, language) => {
  expect((await getReply(question, language)).isUnsure).toBe(true);
});

test('the past tense does not affect a fact without a date', async () => {
  expect((await getReply('what type was gengar')).answer).toContain('Ghost');
});

test.each([
  'what will be in eggs next month',
  'what research is there in march',
  'giovanni lineup last week',
  'promo codes last week',
  'where can i get riolu in february',
  'raid bosses last week',
  'events november 20',
])('"%s" is unsure, since the records do not cover those days', async question => {
  expect((await getReply(question)).isUnsure).toBe(true);
});

test.each([
  'second best moveset for mewtwo',
  '2nd best counter for kyogre',
  'best moves for snorlax in gyms',
  'shadow counters for kyogre',
  'expired promo codes',
])('the qualifier in "%s" is not ignored', async question => {
  expect((await getReply(question)).isUnsure).toBe(true);
});

test.each(['settings', 'phone stats', 'meantime'])(
  '"%s" is not corrected to a species',
  async question => {
    expect((await getReply(question)).isUnsure).toBe(true);
  },
);

test.each(['which pokemon has the highest cp', 'what are the best moves in the game'])(
  '"%s" does not take the previous species',
  async question => {
    const { context } = await getReply('rayquaza counters');

    expect((await getReply(question, 'en', context)).isUnsure).toBe(true);
  },
);

test('a question about current bonuses does not take the previous event', async () => {
  const { context } = await getReply('next community day');

  const reply = await getReply('what bonuses are active now', 'en', context);

  expect(reply.recordIds).toContain('sample-festival-winter');
});
