// Extracts the JSON schema of each 200 reply from the OpenAPI file, for validation in the app.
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

/** An installed app must accept the fields that a later server adds. */
function allowUnknownFields(key: string, value: unknown): unknown {
  return key === 'additionalProperties' && value === false ? undefined : value;
}

const json = JSON.stringify({ routes, definitions }, allowUnknownFields, 1);
writeFileSync(
  'src/api/responseSchemas.generated.json',
  `${json.replaceAll('#/components/schemas/', '#/$defs/')}\n`,
);
