import type { CatalogSnapshot, Move, Species } from '../catalog/types.ts';
import { getLocalizedText } from '../text/language.ts';
import { applyAmendments } from './applyAmendments.ts';
import { composeFormNames, composeMegaNames, createLocalizedText } from './composeNames.ts';
import {
  AMENDMENTS,
  NAME_OVERRIDES,
  RELEASE_STATUS,
  type ReleaseStatus,
} from './overrideTables.ts';
import { formatIdAsName } from './parseValues.ts';
import { readRecords } from './readRecords.ts';
import {
  DEFAULT_FORM,
  getFormKey,
  type FormRecord,
  type MoveRecord,
  type NameTables,
} from './records.ts';
import type { GameMasterTemplate } from './templates.ts';

export interface GameMasterSource {
  /** The array of GAME_MASTER.json. */
  templates: readonly GameMasterTemplate[];
  /** The ISO instant at which `templates` was published. */
  version: string;
  /** The names in domain/data/names.json take precedence over these. */
  names: NameTables;
  /** Replaces domain/data/releaseStatus.json. */
  releaseStatus?: ReleaseStatus;
}

function createMove(record: MoveRecord, names: NameTables['moves']): Move {
  const { id, type, kind, power, energy, durationMs } = record;
  const baseName = names[record.moveNumber] ?? { en: formatIdAsName(id.replace(/_plus$/, '')) };
  const suffix = record.isMegaMove ? '+' : '';
  const name = createLocalizedText(language => getLocalizedText(baseName, language) + suffix);
  return { id, name, type, kind, power, energy, durationMs };
}

/** Returns the entry of `record`, followed by the entries of its Mega forms. */
function createEntries(
  { id, form, dex, megas, shadow, ...fields }: FormRecord,
  names: NameTables['species'],
  { unreleasedForms, releasedShadowForms }: ReleaseStatus,
): Species[] {
  const name = names[dex] ?? { en: formatIdAsName(id) };
  const formKey = getFormKey({ id, form });
  const entry: Species = {
    id,
    form,
    dex,
    name,
    ...composeFormNames(name, id, form),
    ...fields,
    isReleased: !unreleasedForms.includes(formKey),
    shadow: shadow && { ...shadow, isReleased: releasedShadowForms.includes(formKey) },
  };
  const megaEntries = megas.map(({ kind, superMaxLevelBonus, specialMove, ...statsAndTypes }) => ({
    ...entry,
    form: kind,
    ...composeMegaNames(name, kind),
    ...statsAndTypes,
    evolutions: [],
    isReleased: entry.isReleased && !unreleasedForms.includes(getFormKey({ id, form: kind })),
    mega: { kind, baseForm: form, superMaxLevelBonus, specialMove },
    shadow: undefined,
    canDynamax: false,
    canGigantamax: false,
    maxMoveType: undefined,
  }));
  return [entry, ...megaEntries];
}

function compareIds(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function compareSpecies(left: Species, right: Species): number {
  return (
    left.dex - right.dex ||
    Number(left.form !== DEFAULT_FORM) - Number(right.form !== DEFAULT_FORM) ||
    Number(Boolean(left.mega)) - Number(Boolean(right.mega)) ||
    compareIds(left.form, right.form)
  );
}

/** Throws when `version` is not a date, a type is unknown, or there are no species or moves. */
export function normalizeGameMaster(source: GameMasterSource): CatalogSnapshot {
  const publishedAt = new Date(source.version);
  if (Number.isNaN(publishedAt.getTime())) {
    throw new Error(`version must be an ISO instant, received "${source.version}"`);
  }
  const speciesNames = { ...source.names.species, ...NAME_OVERRIDES.species };
  const moveNames = { ...source.names.moves, ...NAME_OVERRIDES.moves };
  const sourceRecords = readRecords(source.templates, speciesNames);
  if (sourceRecords.forms.length === 0 || sourceRecords.moves.length === 0) {
    throw new Error('templates must contain pokemonSettings and moveSettings');
  }

  // A later game master contains the amendments, and may have revised them.
  const needsAmendments = publishedAt < new Date(AMENDMENTS.version);
  const records = needsAmendments ? applyAmendments(sourceRecords, AMENDMENTS) : sourceRecords;

  const species = records.forms
    .flatMap(record => createEntries(record, speciesNames, source.releaseStatus ?? RELEASE_STATUS))
    .sort(compareSpecies)
    // Two forms of a species can share one Mega form.
    .filter((entry, index, entries) => {
      const previous = entries[index - 1];
      return !previous || getFormKey(previous) !== getFormKey(entry);
    });

  return {
    version: needsAmendments ? AMENDMENTS.version : publishedAt.toISOString(),
    species,
    moves: records.moves
      .map(record => createMove(record, moveNames))
      .sort((left, right) => compareIds(left.id, right.id)),
    typeNames: NAME_OVERRIDES.typeNames,
    weatherNames: NAME_OVERRIDES.weatherNames,
  };
}
