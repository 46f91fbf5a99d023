import { beforeAll } from 'vitest';
import { loadSamples } from '../../dev/samples/load-samples.ts';
import { setUpServer } from '../support/test-server.ts';

const EVALUATION_TIME = '2027-01-13T12:00:00Z';

/** Starts a server with the sample content, and returns a function that asks it as one player. */
export function setUpAssistant() {
  const server = setUpServer({ ASSISTANT_DAILY_LIMIT: '10000' });
  let token;

  beforeAll(async () => {
    server.adapters.clock.setNow(EVALUATION_TIME);
    await loadSamples(server.app);
    ({ token } = await server.createUser());
  });

  /** Asks the questions of `conversation`, which `>>` separates, and returns the last reply. */
  return async function getReply(conversation: string, language = 'en') {
    let reply;
    for (const question of conversation.split(' >> ')) {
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
  };
}
