import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

type Environment = Record<string, string | undefined>;

/** Settings for tests, whose results must not depend on the machine's speed. */
export const LONG_TIMEOUTS = {
  DATABASE_CONNECTION_TIMEOUT_MS: '600000',
  SMTP_TIMEOUT_MS: '600000',
  STORE_TIMEOUT_MS: '600000',
};

function readEnvironmentFile(fileName: string): Environment {
  const url = new URL(`../../${fileName}`, import.meta.url);
  return existsSync(url) ? (parseEnv(readFileSync(url, 'utf8')) as Environment) : {};
}

/** The process environment overrides `.env`, which overrides `.env.example`. */
export function readDevelopmentEnvironment(): Environment {
  return {
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
    AUTH_SECRET: 'development-secret-not-for-production',
    MAIL_FROM: 'Dexday <sign-in@dexday.test>',
    // `startServer` replaces SMTP_URL with the address of its inbox.
    SMTP_URL: 'smtp://127.0.0.1:1025',
    INBOX_PORT: '8025',
    // Every local client has the same address.
    CODE_REQUESTS_PER_ADDRESS_PER_HOUR: '100000',
    CODE_FAILURES_PER_ADDRESS_PER_HOUR: '100000',
    ...readEnvironmentFile('.env.example'),
    ...readEnvironmentFile('.env'),
    ...process.env,
  };
}
