import { beforeAll, describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../domain/src/index.ts';
import { loadSamples } from '../dev/samples/load-samples.ts';
import { askInTurn, EVALUATION_TIME, gradeReply, readQuestions } from './assistant/evaluate.ts';
import { setUpServer } from './support/test-server.ts';

const SET_NAMES = [
  'development',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
];

const server = setUpServer({ ASSISTANT_DAILY_LIMIT: '10000' });
let token;

beforeAll(async () => {
  server.adapters.clock.setNow(EVALUATION_TIME);
  await loadSamples(server.app);
  ({ token } = await server.createUser());
});

describe.each(SET_NAMES)('%s set', setName => {
  describe.each(LANGUAGES)('%s', language => {
    test.for(readQuestions(setName, language))(
      '$conversation gives $expectation',
      async ({ expectation, conversation }) => {
        const reply = await askInTurn(server, token, conversation, language);

        expect(gradeReply(expectation, reply, language), reply.answer).toBe('right');
      },
    );
  });
});
