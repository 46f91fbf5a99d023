import type { BaseStats, CreatureType, MegaData, Move, Species } from '../catalog/types.ts';
import type { LocalizedText } from '../text/language.ts';

export const DEFAULT_FORM = 'normal';

/** Names by dex number and by the number in a move's template ID. */
export interface NameTables {
  species: Record<string, LocalizedText>;
  moves: Record<string, LocalizedText>;
}

export interface MegaRecord extends BaseStats, Omit<MegaData, 'baseForm'> {
  types: CreatureType[];
}

/** A form as the game master describes it: without names or release status, with nested Megas. */
export interface FormRecord extends Omit<
  Species,
  'name' | 'displayName' | 'formName' | 'isReleased' | 'mega' | 'shadow'
> {
  megas: MegaRecord[];
  shadow?: { shadowMove: string; purifiedMove: string };
}

export interface MoveRecord extends Omit<Move, 'name'> {
  /** The key in `NameTables.moves`. A Mega's "+" move has the number of the move it derives from. */
  moveNumber: number;
  isMegaMove?: boolean;
}

export interface GameRecords {
  forms: FormRecord[];
  moves: MoveRecord[];
}

/** Returns the key of a form in the tables under domain/data, such as `meowth/alola`. */
export function getFormKey({ id, form }: { id: string; form: string }): string {
  return `${id}/${form}`;
}
