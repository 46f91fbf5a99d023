import { expect, test } from 'vitest';
import { setUpAssistant } from './assistant/set-up-assistant.ts';

const getReply = setUpAssistant();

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
  'a-vulpix weakness',
  'kyogre counters that are shadow',
  'kyogre counters with surf',
  'spotlight hour last month',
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
    expect((await getReply(`rayquaza counters >> ${question}`)).isUnsure).toBe(true);
  },
);

test('a question about current bonuses does not take the previous event', async () => {
  const reply = await getReply('next community day >> what bonuses are active now');

  expect(reply.recordIds).toContain('sample-festival-winter');
});

test.each([
  ['horses stats', 'en'],
  ['how long is the rayquaza raid timer', 'en'],
  ['stats de consola', 'es'],
  ['status do chato', 'pt-BR'],
])('the dictionary word in "%s" is not corrected', async (question, language) => {
  expect((await getReply(question, language)).isUnsure).toBe(true);
});

test('a dictionary word is corrected inside a longer name', async () => {
  expect((await getReply('hydro canon power')).recordIds).toEqual(['hydro_cannon']);
});

test.each([
  ['events on monday and friday', 'en'],
  ['what is on the weekend of the 23rd', 'en'],
  ['eventos lunes y viernes', 'es'],
  ['月曜と金曜のイベント', 'ja'],
])('the separate days of "%s" are not read as a range', async (question, language) => {
  expect((await getReply(question, language)).isUnsure).toBe(true);
});

test.each(['events between monday and friday', 'events monday to friday', 'events monday-friday'])(
  '"%s" is a range',
  async question => {
    expect((await getReply(question)).answer).toContain('Mon, Jan 18 – Fri, Jan 22');
  },
);

test.each([
  ['can my friends beat kyogre', 'en'],
  ['other counters for kyogre', 'en'],
  ['a qué nivel evoluciona charmander', 'es'],
  ['イワークの進化に必要なアイテム', 'ja'],
])('an everyday word that is the point of "%s" is not ignored', async (question, language) => {
  expect((await getReply(question, language)).isUnsure).toBe(true);
});

test('an everyday word before the question is ignored', async () => {
  expect((await getReply('my friends ask what beats kyogre')).recordIds).toContain('sample-kyogre');
});

test.each([
  'can i beat kyogre',
  'is kyogre hard to beat',
  'what do grunts drop',
  'what does the kyogre raid drop',
  'when is the last day to buy tour tickets',
  'how do i catch rayquaza',
  'how do i mega evolve charizard',
  'how do i get the move hydro cannon',
  'what should i bring to raid hour',
  'what time do raids end',
  'what do i get from raids',
  'what is the weather on community day',
  'what are the celebi research tasks',
  'best ice type against rayquaza',
  'best shadow against kyogre',
  'when does the next season start',
  'when are community day and spotlight hour',
])('"%s" is not answered with a neighbouring topic', async question => {
  expect((await getReply(question)).isUnsure).toBe(true);
});

test('"last" is a verb at the end of a question about a duration', async () => {
  expect((await getReply('how long does community day last')).answer).toContain('14:00');
});

test('both topics of a question are answered although one rule accepts all of its words', async () => {
  expect((await getReply('gengar weaknesses and moves')).answer).toMatch(/weak to.*can learn/);
});

test.each([
  "rayquaza counters >> what's the weather",
  'rayquaza counters >> what time is it',
  'mewtwo stats >> what type are you',
  'next community day >> where is it',
  'dragonite vs salamence >> and their moves?',
  'is machamp good against tyranitar >> and lucario?',
])('"%s" does not continue with the wrong subject', async conversation => {
  expect((await getReply(conversation)).isUnsure).toBe(true);
});

test.each([
  ['mewtwo cp at level 40 >> and dragonite?', 'CP 3792 at level 40'],
  ['is ice good against garchomp >> and dialga?', 'Ice attacks deal 1× damage to Dialga'],
  ['does swampert get hydro cannon >> and blastoise?', 'Blastoise can learn Hydro Cannon'],
  ['vulpix weakness >> and alolan?', 'Alolan Vulpix is weak to'],
  ['when is community day >> and spotlight hour?', 'Eevee Spotlight Hour'],
])('"%s" keeps the rest of the previous question', async (conversation, expectedText) => {
  expect((await getReply(conversation)).answer).toContain(expectedText);
});

test('two parts with the same answer get it once', async () => {
  const { answer } = await getReply('treecko community day date and hours');

  expect(answer.match(/Treecko Community Day/g)).toHaveLength(1);
});

test('the CP that follows league IVs is not read as a perfect CP', async () => {
  const { answer } = await getReply('best azumarill ivs for great league and its cp');

  expect(answer).toContain('0/15/15');
  expect(answer).not.toContain('perfect');
});

test('a bare number after a question about a level is a level', async () => {
  expect((await getReply('perfect dragonite cp at level 50 >> and 40?')).answer).toContain('3792');
});
