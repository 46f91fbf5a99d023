// The entry point of an additional API process on the database that DATABASE_URL names.
import { LONG_TIMEOUTS, readDevelopmentEnvironment } from '../../dev/environment.ts';
import { startServer } from '../../dev/start-server.ts';
import { START_TIME } from './test-time.ts';

const server = await startServer({
  ...readDevelopmentEnvironment(),
  ...LONG_TIMEOUTS,
  HOST: '127.0.0.1',
  PORT: '0',
  INBOX_PORT: '0',
});
server.adapters.clock.freezeAt(START_TIME);
process.once('disconnect', () => process.exit());
process.send({ url: server.url });
