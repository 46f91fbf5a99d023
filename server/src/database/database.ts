import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import { CONFIG } from '../config/config.ts';
import type { DatabaseConfig } from './database.config.ts';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);

// By default pg turns a date into local midnight and a bigint, such as count(*), into a string.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, value => value);
types.setTypeParser(builtins.TIMESTAMP, value => value);
types.setTypeParser(builtins.TIMESTAMPTZ, value => parseTimestamp(value).toISOString());
types.setTypeParser(builtins.INT8, Number);

/** The pool or one transaction. A `timestamptz` column arrives as an ISO string. */
export interface Queryable {
  query<Row extends pg.QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
}

@Injectable()
export class Database implements Queryable, OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly pool: pg.Pool;

  constructor(@Inject(CONFIG) config: DatabaseConfig) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      connectionTimeoutMillis: config.DATABASE_CONNECTION_TIMEOUT_MS,
      types,
    });
    // A lost connection emits "error", which ends the process unless it has a listener. The pool
    // listens on idle clients only, and a client in a transaction reports through its query.
    this.pool.on('error', error => this.logger.warn(`Idle connection lost: ${error.message}`));
    this.pool.on('connect', client => client.on('error', () => {}));
  }

  async query<Row extends pg.QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]> {
    return (await this.pool.query<Row>(text, values)).rows;
  }

  /** Runs a statement that each connection plans once. For the most frequent queries. */
  async queryPrepared<Row extends pg.QueryResultRow>(
    name: string,
    text: string,
    values: unknown[],
  ): Promise<Row[]> {
    return (await this.pool.query<Row>({ name, text, values })).rows;
  }

  async runTransaction<Result>(work: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect();
    let isBroken = false;
    try {
      await client.query('BEGIN');
      const result = await work({
        query: async (text, values) => (await client.query(text, values)).rows,
      });
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
