import type { CatalogSnapshot } from '../../domain/src/catalog/types.ts';

function serializeValue(value: unknown): string {
  return Array.isArray(value)
    ? `[\n${value.map(element => JSON.stringify(element)).join(',\n')}\n]`
    : JSON.stringify(value);
}

/** Returns JSON with one species or move per line, so that a diff shows which entries changed. */
export function serializeSnapshot(snapshot: CatalogSnapshot): string {
  const fields = Object.entries(snapshot).map(
    ([key, value]) => `${JSON.stringify(key)}:${serializeValue(value)}`,
  );
  return `{\n${fields.join(',\n')}\n}\n`;
}
