import { z } from 'zod';
import responseSchemas from './responseSchemas.generated.json';

type JsonSchema = Parameters<typeof z.fromJSONSchema>[0];

/** Changes with any schema. A value that was valid under this hash needs no second validation. */
export const SCHEMA_HASH = responseSchemas.hash;

const schemasByRoute: Record<string, object | undefined> = responseSchemas.routes;
const definitions: Record<string, object> = responseSchemas.definitions;
const validatorsByRoute = new Map<string, z.ZodType>();

/** Returns the validator of the JSON reply of `route`, such as `GET /events`, if it has one. */
export function findResponseValidator(route: string): z.ZodType | undefined {
  const schema = schemasByRoute[route];
  if (schema && !validatorsByRoute.has(route)) {
    validatorsByRoute.set(route, z.fromJSONSchema({ ...schema, $defs: definitions } as JsonSchema));
  }
  return validatorsByRoute.get(route);
}
