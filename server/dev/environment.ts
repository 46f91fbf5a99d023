import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

type Environment = Record<string, string | undefined>;

function readEnvironmentFile(fileName: string): Environment {
  const url = new URL(`../../${fileName}`, import.meta.url);
  return existsSync(url) ? (parseEnv(readFileSync(url, 'utf8')) as Environment) : {};
}

/** The process environment overrides `.env`, which overrides `.env.example`. */
export function readDevelopmentEnvironment(): Environment {
  return {
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
    ...readEnvironmentFile('.env.example'),
    ...readEnvironmentFile('.env'),
    ...process.env,
  };
}
