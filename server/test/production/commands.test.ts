import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildCurrentSnapshot, buildTemplates } from '../support/game-master.ts';
import {
  connectToDatabase,
  createSettings,
  INSTALL_DIRECTORY,
  runScript,
  signIn,
  startInstance,
} from './support.ts';

function runCommand(name, parameters, { DATABASE_URL }) {
  return runScript(`dist/server/src/commands/${name}.js`, parameters, { DATABASE_URL });
}

describe('editors', () => {
  async function signInAsEditor() {
    const { settings, inbox } = await createSettings();
    await runCommand('editors', ['grant', 'Ana@Example.com'], settings);
    const instance = await startInstance(settings);
    const token = await signIn(instance, inbox, 'ana@example.com');
    const getAdminStatus = async () => (await instance.get('/admin/changes', token)).status;
    return { settings, getAdminStatus };
  }

  test('grant gives the role to an address that has never signed in', async () => {
    const { getAdminStatus } = await signInAsEditor();

    expect(await getAdminStatus()).toBe(200);
  });

  test('revoke applies to an existing session', async () => {
    const { settings, getAdminStatus } = await signInAsEditor();

    await runCommand('editors', ['revoke', 'ana@example.com'], settings);

    expect(await getAdminStatus()).toBe(403);
  });

  test('revoke fails for an address that is not an editor', async () => {
    const { settings } = await createSettings();

    const result = await runCommand('editors', ['revoke', 'ana@example.com'], settings);

    expect(result).toMatchObject({ exitCode: 1, stderr: 'ana@example.com is not an editor.\n' });
  });
});

describe('import-catalog', () => {
  const GAME_MASTER = JSON.stringify(buildTemplates(101));
  const NAMES = JSON.stringify({ poke_1: 'Bulbasaur' });

  /** Starts an instance with 100 species, and a file server with `gameMaster` and the names. */
  async function prepareImport(gameMaster) {
    const { settings } = await createSettings();
    const instance = await startInstance(settings);
    const snapshot = buildCurrentSnapshot();
    const database = await connectToDatabase(settings.DATABASE_URL);
    await database.query('INSERT INTO catalog_snapshots VALUES ($1, $2)', [
      snapshot.version,
      snapshot,
    ]);

    const fileServer = createServer((request, response) =>
      response.end(request.url.startsWith('/locales/') ? NAMES : gameMaster),
    );
    await once(fileServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => fileServer.close());
    const origin = `http://127.0.0.1:${fileServer.address().port}`;

    return {
      runImport: (location = `${origin}/GAME_MASTER.json`, ...flags) =>
        runCommand(
          'import-catalog',
          ['--game-master', location, '--names', `${origin}/locales`, ...flags],
          settings,
        ),
      countSpecies: async () => (await (await instance.get('/species')).json()).species.length,
    };
  }

  test('a running server serves a catalog that was imported from URLs', async () => {
    const { runImport, countSpecies } = await prepareImport(GAME_MASTER);

    await runImport();

    expect(await countSpecies()).toBe(101);
  });

  test('a dry run of a local file shows the changes and stores nothing', async () => {
    const { runImport, countSpecies } = await prepareImport('');
    writeFileSync(`${INSTALL_DIRECTORY}/GAME_MASTER.json`, GAME_MASTER);

    const { stdout } = await runImport('GAME_MASTER.json', '--dry-run');

    expect(stdout).toContain('+ mon100/normal');
    expect(await countSpecies()).toBe(100);
  });

  test.each([
    ['truncated', GAME_MASTER.slice(0, -500), /Cannot read .*GAME_MASTER\.json/],
    ['implausible', JSON.stringify(buildTemplates(50)), /50 of 100 forms are missing/],
  ])('refuses a file that is %s', async (_description, gameMaster, expectedMessage) => {
    const { runImport, countSpecies } = await prepareImport(gameMaster);

    const result = await runImport();

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(expectedMessage) });
    expect(await countSpecies()).toBe(100);
  });
});
