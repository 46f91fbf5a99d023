// Extracts the JSON schema of each 200 reply from the OpenAPI file, for validation in the app.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

interface Operation {
  responses: Record<string, { content?: Record<string, { schema?: object }> }>;
}

const document = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
const routes: Record<string, object> = {};
for (const [path, operations] of Object.entries<Record<string, Operation>>(document.paths)) {
  for (const [method, { responses }] of Object.entries(operations)) {
    const schema = responses[200]?.content?.['application/json']?.schema;
    if (schema && !path.startsWith('/admin/')) {
      routes[`${method.toUpperCase()} ${path}`] = schema;
    }
  }
}

const definitions: Record<string, object> = {};
function collectDefinitions(schema: object): void {
  for (const [, name] of JSON.stringify(schema).matchAll(/#\/components\/schemas\/(\w+)/g)) {
    if (!(name! in definitions)) {
      definitions[name!] = document.components.schemas[name!];
      collectDefinitions(definitions[name!]!);
    }
  }
}
collectDefinitions(routes);

/** An installed app must accept a later server that adds fields or raises a size limit. */
function omitLimits(key: string, value: unknown): unknown {
  const isFieldLimit = key === 'additionalProperties' && value === false;
  const isSizeLimit = (key === 'maxItems' || key === 'maxLength') && typeof value === 'number';
  return isFieldLimit || isSizeLimit ? undefined : value;
}

const hash = createHash('sha256').update(JSON.stringify([routes, definitions], omitLimits));
const json = JSON.stringify({ hash: hash.digest('hex'), routes, definitions }, omitLimits, 1);
writeFileSync(
  'src/api/responseSchemas.generated.json',
  `${json.replaceAll('#/components/schemas/', '#/$defs/')}\n`,
);
