// The entry point of an additional API process on the database that DATABASE_URL names.
import { readDevelopmentEnvironment } from '../../dev/environment.ts';
import { startServer } from '../../dev/start-server.ts';

const server = await startServer({ ...readDevelopmentEnvironment(), HOST: '127.0.0.1', PORT: '0' });
process.once('disconnect', () => process.exit());
process.send({ url: server.url });
