import { emailSchema } from '../auth/auth.schemas.ts';
import type { Database } from '../database/database.ts';
import { runCommand } from './run-command.ts';

const USAGE = 'Usage: editors list | editors grant EMAIL | editors revoke EMAIL';

async function listEditors(database: Database): Promise<string> {
  const editors = await database.query<{ email: string }>(
    'SELECT email FROM users WHERE is_editor ORDER BY email',
  );
  return editors.map(editor => editor.email).join('\n') || 'There are no editors.';
}

/** Creates the account if `email` has never signed in. */
async function grantRole(database: Database, email: string): Promise<string> {
  await database.query(
    `INSERT INTO users (email, is_editor) VALUES ($1, true)
     ON CONFLICT (email) DO UPDATE SET is_editor = true`,
    [email],
  );
  return `${email} is an editor.`;
}

async function revokeRole(database: Database, email: string): Promise<string> {
  const rows = await database.query(
    'UPDATE users SET is_editor = false WHERE email = $1 AND is_editor RETURNING id',
    [email],
  );
  if (rows.length === 0) {
    throw new Error(`${email} is not an editor.`);
  }
  return `${email} is no longer an editor.`;
}

await runCommand(async database => {
  const [action, ...operands] = process.argv.slice(2);
  const email = operands.length === 1 ? emailSchema.safeParse(operands[0]).data : undefined;
  if (action === 'list' && operands.length === 0) {
    console.log(await listEditors(database));
  } else if (action === 'grant' && email) {
    console.log(await grantRole(database, email));
  } else if (action === 'revoke' && email) {
    console.log(await revokeRole(database, email));
  } else {
    throw new Error(USAGE);
  }
});
