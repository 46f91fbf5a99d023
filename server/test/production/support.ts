import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
} from '../../dev/databases.ts';
import { LONG_TIMEOUTS, readDevelopmentEnvironment } from '../../dev/environment.ts';
import { startInbox } from '../../dev/inbox/inbox.ts';

export const INSTALL_DIRECTORY = inject('installDirectory');
export const MAIN_PATH = 'dist/server/src/main.js';

export async function connectToDatabase(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Returns the required settings, with an empty database and an SMTP server for the calling test. */
export async function createSettings() {
  const databaseUrl = generateTemporaryDatabaseUrl(readDevelopmentEnvironment().DATABASE_URL);
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const inbox = await startInbox(0);
  onTestFinished(() => inbox.stop());
  const settings = {
    ...LONG_TIMEOUTS,
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: crypto.randomUUID(),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'sign-in@dexday.test',
    HOST: '127.0.0.1',
    PORT: '0',
    CONTENT_CACHE_TTL_MS: '0',
  };
  return { settings, inbox };
}

/** Runs a script of the installed build to its end, with `env` as its whole environment. */
export function runScript(scriptPath, parameters, env) {
  return new Promise(resolve => {
    const options = { cwd: INSTALL_DIRECTORY, env };
    execFile(process.execPath, [scriptPath, ...parameters], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts the installed build, and stops it when the calling test ends. */
export async function startInstance(env) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    cwd: INSTALL_DIRECTORY,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = line.match(/Server listening at (http:[^"]+)/)?.[1];
      if (address) {
        resolve(address);
      }
    });
    exit.then(([code]) => reject(new Error(`The server exited with code ${code}.`)));
  });

  return {
    child,
    exit,
    get: (path, token?) =>
      fetch(url + path, { headers: token ? { authorization: `Bearer ${token}` } : {} }),
    post: (path, body, token?) =>
      fetch(url + path, {
        method: 'POST',
        body: JSON.stringify(body),
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
      }),
  };
}

/** Signs in as a user does, with the emailed code, and returns the token. */
export async function signIn(instance, inbox, email) {
  await instance.post('/auth/request', { email });
  const code = inbox.findCode(email);
  return (await (await instance.post('/auth/verify', { email, code })).json()).token;
}
