import { beforeEach, describe, expect, test } from 'vitest';
import { loadSamples } from '../dev/samples/load-samples.ts';
import { setUpServer } from './support/test-server.ts';

const server = setUpServer({ LOG_LEVEL: 'silent' });
let user;

function ask(question, fields = {}, token = user.token) {
  const body = { question, language: 'en', timeZone: 'UTC', ...fields };
  return server.request('POST', '/assistant', { token, body });
}

async function getReply(question, fields?, token?) {
  return (await ask(question, fields, token)).body;
}

async function getRemaining() {
  return (await server.request('GET', '/assistant/quota', user)).body.remaining;
}

function setQuestionCount(count) {
  return server.query("INSERT INTO assistant_usage VALUES ($1, '2027-01-13', $2)", [
    user.id,
    count,
  ]);
}

beforeEach(async () => {
  server.adapters.clock.setNow('2027-01-13T12:00:00Z');
  if (!user) {
    await loadSamples(server.app);
  }
  user = await server.createUser();
});

describe('request', () => {
  test('requires a token', async () => {
    expect((await ask('Promo codes?', {}, null)).status).toBe(401);
  });

  test('defaults to English and UTC', async () => {
    const body = { question: 'When is the Harbor City Tour?' };

    const reply = await server.request('POST', '/assistant', { token: user.token, body });

    expect(reply.body.answer).toMatch(/Sat, Feb 6, 5:00\sPM/);
  });

  test('accepts 500 characters', async () => {
    expect((await ask('a'.repeat(500))).status).toBe(200);
  });

  test.each([
    ['question', 'a'.repeat(501)],
    ['question', '  '],
    ['language', 'fr'],
    ['timeZone', 'Mars/Olympus'],
  ])('rejects an invalid %s', async (path, value) => {
    expect(await getReply('Promo codes?', { [path]: value })).toMatchObject({
      code: 'invalid_request',
      fields: [{ path }],
    });
  });

  test('ignores a context whose species is not in the catalog', async () => {
    const context = { topic: ['removed'], species: { speciesId: 'missingno', form: 'normal' } };

    expect((await getReply('and its moves?', { context })).isUnsure).toBe(true);
  });

  test.each([
    '???',
    '#',
    '🙂',
    'Привет',
    'events on the 99th',
    'Mewtwo CP at level 99',
    'in 99999999999999999999 days',
  ])('is unsure about %s', async question => {
    expect((await getReply(question)).isUnsure).toBe(true);
  });
});

describe('quota', () => {
  test('a reply has the remaining count and the next UTC midnight', async () => {
    expect((await getReply('Promo codes?')).quota).toEqual({
      limit: 20,
      remaining: 19,
      resetsAt: '2027-01-14T00:00:00.000Z',
    });
  });

  test('30 concurrent questions get exactly 20 answers', async () => {
    const replies = await Promise.all(Array.from({ length: 30 }, () => ask('Promo codes?')));

    expect(replies.map(reply => reply.status).sort()).toEqual([
      ...Array(20).fill(200),
      ...Array(10).fill(429),
    ]);
  });

  test('resets at midnight UTC', async () => {
    await setQuestionCount(20);
    server.adapters.clock.setNow('2027-01-14T00:00:00Z');

    expect((await getReply('Promo codes?')).quota.remaining).toBe(19);
  });

  test('does not count a request that fails', async () => {
    await server.query('ALTER TABLE content_versions RENAME TO unavailable_versions');
    const { status } = await ask('Promo codes?');
    await server.query('ALTER TABLE unavailable_versions RENAME TO content_versions');

    expect(status).toBe(500);
    expect(await getRemaining()).toBe(20);
  });

  test('answers a retry of the last question of the day', async () => {
    await setQuestionCount(19);
    await ask('Promo codes?', { requestId: 'first' });

    expect((await ask('Promo codes?', { requestId: 'first' })).status).toBe(200);
  });

  test('counts another question that reuses a requestId', async () => {
    await ask('Promo codes?', { requestId: 'first' });
    await ask('Raid bosses?', { requestId: 'first' });

    expect(await getRemaining()).toBe(18);
  });
});

describe('paywall', () => {
  test('a free player gets six counters', async () => {
    const reply = await getReply('Garchomp counters');

    expect([reply.counters.length, reply.lockedCounterCount]).toEqual([6, 24]);
  });

  test('a subscriber gets every counter', async () => {
    const { token } = await server.createUser({ isSubscriber: true });

    expect((await getReply('Garchomp counters', {}, token)).counters).toHaveLength(30);
  });

  test('a free player gets no villain counter team', async () => {
    expect(await getReply('How do I beat Cliff?')).toMatchObject({
      counters: [],
      lockedCounterCount: 3,
    });
  });

  test('a subscriber gets the villain counter team', async () => {
    const { token } = await server.createUser({ isSubscriber: true });

    expect((await getReply('How do I beat Cliff?', {}, token)).counters).toHaveLength(3);
  });
});

describe('answer', () => {
  test('converts a global time to the time zone and clock style of the player', async () => {
    const { answer } = await getReply('When is the Harbor City Tour?', {
      timeZone: 'America/Bogota',
    });

    expect(answer).toMatch(/Sat, Feb 6, 12:00\sPM/);
  });

  test('"today" is the local day of the player', async () => {
    const { recordIds } = await getReply('What’s on today?', { timeZone: 'Pacific/Auckland' });

    expect(recordIds).toContain('sample-spotlight-eevee');
  });

  test('uses the language of the app for a question in another language', async () => {
    expect((await getReply('¿Cuál es la debilidad de Gengar?')).answer).toContain('is weak to');
  });

  test('marks the counters that an editor approved as verified', async () => {
    expect((await getReply('Primal Groudon counters')).counters[0].verified).toBe(true);
  });

  test('states that computed Mega counters are not verified', async () => {
    expect((await getReply('Mega Absol counters')).answer).toContain('no editor has verified');
  });

  test('ends a sentence with one period after an abbreviated month', async () => {
    expect((await getReply('O que mudou?', { language: 'pt-BR' })).answer).toContain('17 de jan. ');
  });

  test('covers two topics of one species', async () => {
    expect((await getReply('Rayquaza counters and hundo CP')).answer).toMatch(/Ice.*2191/);
  });

  test('an ambiguous name gets the same question once per candidate', async () => {
    const { suggestions } = await getReply('What beats charizard mega today?');

    expect(suggestions.map(({ question }) => question)).toEqual([
      'What beats Mega Charizard X today?',
      'What beats Mega Charizard Y today?',
    ]);
  });

  test.each(['en', 'es', 'pt-BR', 'ja'])(
    'every suggestion in %s can be answered',
    async language => {
      const replies = [
        await getReply('xyzzy', { language }),
        await getReply('Snorlax xyzzy', { language }),
      ];
      const questions = replies.flatMap(reply => reply.suggestions.map(({ question }) => question));

      const answers = await Promise.all(
        questions.map(question => getReply(question, { language })),
      );

      expect(answers.map(answer => answer.isUnsure)).toEqual(Array(6).fill(false));
    },
  );
});
