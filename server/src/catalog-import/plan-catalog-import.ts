import { z } from 'zod';
import {
  type GameMasterSource,
  type NameTables,
  normalizeGameMaster,
} from '../../../domain/src/gameMaster/index.ts';
import type { CatalogSnapshot, Species } from '../../../domain/src/index.ts';
import { catalogSnapshotSchema } from '../catalog/catalog.schemas.ts';
import { checkPlausibility } from './check-plausibility.ts';
import { type CatalogChanges, compareCatalogs, getEntryKey } from './compare-catalogs.ts';

export interface CatalogImportPlan {
  snapshot: CatalogSnapshot;
  changes: CatalogChanges;
  /** The reasons to refuse the import. */
  problems: string[];
}

/** The id of a species derives from its English name, so a known species keeps that name. */
function keepEnglishNames(names: NameTables, current: CatalogSnapshot): NameTables {
  const entries = current.species.map(({ dex, name }) => [
    dex,
    { ...name, ...names.species[dex], en: name.en },
  ]);
  return { ...names, species: { ...names.species, ...Object.fromEntries(entries) } };
}

/** The game master holds forms long before their release, so a new one starts as unreleased. */
function keepReleaseStatus(forms: Species[], current: CatalogSnapshot): Species[] {
  const currentByKey = new Map(current.species.map(species => [getEntryKey(species), species]));
  return forms.map(species => {
    const known = currentByKey.get(getEntryKey(species));
    const isShadowReleased = known?.shadow?.isReleased ?? false;
    return {
      ...species,
      isReleased: known?.isReleased ?? false,
      shadow: species.shadow && { ...species.shadow, isReleased: isShadowReleased },
    };
  });
}

/** Throws if `source` does not normalize to a valid snapshot. */
export function planCatalogImport(
  source: GameMasterSource,
  current: CatalogSnapshot,
  allowsLargeChange: boolean,
): CatalogImportPlan {
  const result = catalogSnapshotSchema.safeParse(
    normalizeGameMaster({ ...source, names: keepEnglishNames(source.names, current) }),
  );
  if (!result.success) {
    throw new Error(z.prettifyError({ issues: result.error.issues.slice(0, 10) }));
  }
  const next = { ...result.data, species: keepReleaseStatus(result.data.species, current) };
  const changes = compareCatalogs(current, next);
  const problems = checkPlausibility(next, changes, allowsLargeChange);
  if (Date.parse(next.version) <= Date.parse(current.version)) {
    problems.push(`The version ${next.version} is not later than ${current.version}.`);
  }

  // Saved creatures and content records can still refer to an entry that the source has dropped.
  const species = [...next.species, ...changes.forms.missing];
  const snapshot = {
    ...next,
    species: species.toSorted((first, second) => first.dex - second.dex),
    moves: [...next.moves, ...changes.moves.missing],
  };
  return { snapshot, changes, problems };
}
