import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  connectToDatabase,
  createSettings,
  INSTALL_DIRECTORY,
  MAIN_PATH,
  runScript,
  startInstance,
} from './support.ts';

test('the build contains no development or test file', () => {
  const paths = readdirSync(`${INSTALL_DIRECTORY}/dist`, { recursive: true });

  expect(paths).toContain('server/src/main.js');
  expect(paths.filter(path => /(^|\/)(dev|test|__tests__)(\/|$)/.test(path))).toEqual([]);
});

test('refuses to start without its settings and names them', async () => {
  const { exitCode, stderr } = await runScript(MAIN_PATH, [], {});

  expect(exitCode).toBe(1);
  for (const name of ['DATABASE_URL', 'AUTH_SECRET', 'SMTP_URL', 'MAIL_FROM']) {
    expect(stderr).toContain(name);
  }
});

test('four instances that start at once apply each migration once', async () => {
  const { settings } = await createSettings();

  const instances = await Promise.all([1, 2, 3, 4].map(() => startInstance(settings)));

  for (const instance of instances) {
    expect((await instance.get('/health')).status).toBe(200);
  }
  const database = await connectToDatabase(settings.DATABASE_URL);
  const { rows } = await database.query('SELECT name FROM migrations ORDER BY name');
  expect(rows.map(row => `${row.name}.sql`)).toEqual(
    readdirSync(new URL('../../migrations', import.meta.url)),
  );
});

test('serves the admin tool, the share page and the catalog', async () => {
  const instance = await startInstance((await createSettings()).settings);

  const adminPage = await (await instance.get('/admin')).text();

  const scriptPath = adminPage.match(/src="([^"]+\.js)"/)[1];
  for (const path of [scriptPath, '/open/raids', '/static/share.css', '/species']) {
    expect((await instance.get(path)).status, path).toBe(200);
  }
});
