import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { configSchema } from '../src/config/config.ts';

const SETTING_ROW = /^\| `([A-Z_]+)` +\| (.+?) +\|/gm;

function describeDefault(schema) {
  const { success, data } = schema.safeParse(undefined);
  if (!success) {
    return 'required';
  }
  return data === undefined ? 'none' : `\`${data}\``;
}

test('docs/deployment.md lists every setting with its default, and no other', () => {
  const page = readFileSync(new URL('../../docs/deployment.md', import.meta.url), 'utf8');

  const documented = [...page.matchAll(SETTING_ROW)].map(([, name, value]) => [name, value]);

  const declared = Object.entries(configSchema.shape).map(([name, schema]) => [
    name,
    describeDefault(schema),
  ]);
  expect(Object.fromEntries(documented)).toEqual(Object.fromEntries(declared));
});
