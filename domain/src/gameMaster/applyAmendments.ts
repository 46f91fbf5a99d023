import type { Amendments } from './overrideTables.ts';
import { DEFAULT_FORM, getFormKey, type GameRecords } from './records.ts';

export function applyAmendments(records: GameRecords, amendments: Amendments): GameRecords {
  const formsByKey = new Map(records.forms.map(form => [getFormKey(form), form]));
  for (const amendment of amendments.forms) {
    const original =
      formsByKey.get(getFormKey(amendment)) ??
      formsByKey.get(getFormKey({ id: amendment.id, form: DEFAULT_FORM }));
    if (original) {
      formsByKey.set(getFormKey(amendment), { ...original, ...amendment });
    }
  }
  const movesById = new Map([...records.moves, ...amendments.moves].map(move => [move.id, move]));
  return { forms: [...formsByKey.values()], moves: [...movesById.values()] };
}
