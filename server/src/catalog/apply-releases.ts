import type { CatalogSnapshot, SpeciesReference } from '../../../domain/src/index.ts';

export interface FormRelease extends SpeciesReference {
  isReleased: boolean;
  isShadowReleased: boolean;
}

export interface FormReleases {
  releases: FormRelease[];
  /** The number of changes that editors have made to `releases`. */
  revision: number;
}

/**
 * An app takes only a later version than its own, so each revision adds a millisecond. The time of
 * the edit would not do: it could be later than the version of the next snapshot.
 */
export function applyReleases(
  snapshot: CatalogSnapshot,
  { releases, revision }: FormReleases,
): CatalogSnapshot {
  const releasesByKey = new Map(releases.map(entry => [`${entry.speciesId}/${entry.form}`, entry]));
  return {
    ...snapshot,
    version: new Date(Date.parse(snapshot.version) + revision).toISOString(),
    species: snapshot.species.map(species => {
      const release = releasesByKey.get(`${species.id}/${species.form}`);
      if (!release) {
        return species;
      }
      const shadow = species.shadow && { ...species.shadow, isReleased: release.isShadowReleased };
      return { ...species, isReleased: release.isReleased, shadow };
    }),
  };
}
