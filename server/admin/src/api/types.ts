// `npm run generate-api` writes this file from server/openapi.json.
export type {
  AdminBoss,
  AdminChange,
  AdminEvent,
  AdminGuide,
  AdminRecord,
  AdminRelease,
  AdminResourceName,
  ErrorBody,
  paths,
} from '../../../../src/api/schema.generated.ts';
