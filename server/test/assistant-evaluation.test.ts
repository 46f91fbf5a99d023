import { beforeAll, describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../domain/src/index.ts';
import { loadSamples } from '../dev/samples/load-samples.ts';
import { EVALUATION_TIME, gradeReply, readQuestions } from './assistant/evaluate.ts';
import { setUpServer } from './support/test-server.ts';

const SET_NAMES = ['development', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh'];

const server = setUpServer({ ASSISTANT_DAILY_LIMIT: '10000' });
let token;

beforeAll(async () => {
  server.adapters.clock.setNow(EVALUATION_TIME);
  await loadSamples(server.app);
  ({ token } = await server.createUser());
});

async function askInTurn(questions, language) {
  let reply;
  for (const question of questions) {
    const body = {
      question,
      language,
      timeZone: 'UTC',
      uses24HourClock: true,
      context: reply?.context,
    };
    reply = (await server.request('POST', '/assistant', { token, body })).body;
  }
  return reply;
}

describe.each(SET_NAMES)('%s set', setName => {
  describe.each(LANGUAGES)('%s', language => {
    test.for(readQuestions(setName, language))(
      '$conversation gives $expectation',
      async ({ expectation, conversation }) => {
        const reply = await askInTurn(conversation.split(' >> '), language);

        expect(gradeReply(expectation, reply, language), reply.answer).toBe('right');
      },
    );
  });
});
