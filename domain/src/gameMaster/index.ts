// Not re-exported from domain/src/index.ts: the app must not bundle the override tables.
export { normalizeGameMaster, type GameMasterSource } from './normalizeGameMaster.ts';
export type { ReleaseStatus } from './overrideTables.ts';
export { parseTranslations, type TranslationFiles } from './parseTranslations.ts';
export type { NameTables } from './records.ts';
export type { GameMasterTemplate } from './templates.ts';
