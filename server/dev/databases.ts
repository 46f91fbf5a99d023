import { randomBytes } from 'node:crypto';
import pg from 'pg';

const UNKNOWN_DATABASE = '3D000';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function hasSqlState(error: unknown, sqlState: string): boolean {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!hasSqlState(error, UNKNOWN_DATABASE)) {
      throw error;
    }
    const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
    await runStatement(maintenanceUrl, `CREATE DATABASE ${getQuotedName(databaseUrl)}`);
  }
}

/** Returns the URL of a database with a random name on the server of `databaseUrl`. */
export function generateTemporaryDatabaseUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, `dexday_test_${randomBytes(8).toString('hex')}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await runStatement(maintenanceUrl, `DROP DATABASE ${getQuotedName(databaseUrl)} WITH (FORCE)`);
}
