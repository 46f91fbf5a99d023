import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../domain/src/index.ts';
import { gradeReply, readQuestions } from './assistant/evaluate.ts';
import { setUpAssistant } from './assistant/set-up-assistant.ts';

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

const getReply = setUpAssistant();

describe.each(SET_NAMES)('%s set', setName => {
  describe.each(LANGUAGES)('%s', language => {
    test.for(readQuestions(setName, language))(
      '$conversation gives $expectation',
      async ({ expectation, conversation }) => {
        const reply = await getReply(conversation, language);

        expect(gradeReply(expectation, reply, language), reply.answer).toBe('right');
      },
    );
  });
});
