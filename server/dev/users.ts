import { randomUUID } from 'node:crypto';
import type { INestApplication } from '@nestjs/common';
import { SessionsService } from '../src/auth/sessions.service.ts';
import { Database } from '../src/database/database.ts';

export interface TestUserOptions {
  email?: string;
  isSubscriber?: boolean;
  isEditor?: boolean;
}

export interface TestUser {
  id: string;
  email: string;
  token: string;
}

const TEST_LOGINS = [
  { email: 'free@dexday.test' },
  { email: 'plus@dexday.test', isSubscriber: true },
  { email: 'editor@dexday.test', isEditor: true },
];

async function upsertUser(app: INestApplication, options: TestUserOptions) {
  const { email = `${randomUUID()}@example.com`, isSubscriber = false, isEditor = false } = options;
  const database = app.get(Database);
  const [user] = await database.query<{ id: string }>(
    `INSERT INTO users (email, is_editor) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET is_editor = excluded.is_editor RETURNING id`,
    [email, isEditor],
  );
  const { id } = user!;
  if (isSubscriber) {
    await database.query(
      `INSERT INTO entitlements (user_id, expires_at) VALUES ($1, now() + interval '10 years')
       ON CONFLICT (user_id) DO UPDATE SET expires_at = excluded.expires_at`,
      [id],
    );
  }
  return { id, email };
}

/** Creates a user with a session, without the email code. */
export async function createTestUser(
  app: INestApplication,
  options: TestUserOptions = {},
): Promise<TestUser> {
  const user = await upsertUser(app, options);
  return { ...user, token: await app.get(SessionsService).createSession(user.id) };
}

/** Creates the accounts of `npm run dev`, which sign in through the inbox, and returns their emails. */
export async function createTestLogins(app: INestApplication): Promise<string[]> {
  await Promise.all(TEST_LOGINS.map(login => upsertUser(app, login)));
  return TEST_LOGINS.map(({ email }) => email);
}
