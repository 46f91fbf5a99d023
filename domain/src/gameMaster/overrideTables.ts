import amendments from '../../data/amendments.json' with { type: 'json' };
import forms from '../../data/forms.json' with { type: 'json' };
import names from '../../data/names.json' with { type: 'json' };
import releaseStatus from '../../data/releaseStatus.json' with { type: 'json' };
import type { CatalogSnapshot } from '../catalog/types.ts';
import type { LocalizedText } from '../text/language.ts';
import type { FormRecord, MoveRecord, NameTables } from './records.ts';

/** Form keys, such as `meowth/alola`. */
export interface ReleaseStatus {
  unreleasedForms: readonly string[];
  releasedShadowForms: readonly string[];
}

export interface Amendments {
  /** The ISO instant of the first game master that contains every amendment. */
  version: string;
  /** Replacement fields. A form that does not exist yet starts as a copy of the default form. */
  forms: (Pick<FormRecord, 'id' | 'form'> & Partial<FormRecord>)[];
  moves: MoveRecord[];
}

/** Forms by form key. `source` is the game master's name of the form. */
export const FORM_TABLE: Record<string, { source: string; name?: LocalizedText }> = forms.forms;

/** Event moves that the game master does not list on the form, by form key. */
export const EXCLUSIVE_MOVES: Record<string, string[]> = forms.exclusiveMoves;

export const NAME_OVERRIDES: NameTables & Pick<CatalogSnapshot, 'typeNames' | 'weatherNames'> =
  names;

export const RELEASE_STATUS: ReleaseStatus = releaseStatus;

// A JSON import widens string literals, so the unions need an assertion.
export const AMENDMENTS = amendments as Amendments;
