import { getKnownIvs, STAT_FIELDS, type CreatureValues } from '../../../../domain/src/index.ts';
import { getFingerprint, mergeValues } from './mergeValues';

const COMPARED_FIELDS = [...STAT_FIELDS, 'caughtDate'] as const;

/** One way in which a row can identify a creature. A null key means that the rule does not apply. */
export interface MatchRule {
  getKey(values: CreatureValues): string | null;
  accepts(candidate: CreatureValues, row: CreatureValues): boolean;
}

function hasStatusConflict(first: CreatureValues, second: CreatureValues): boolean {
  const status = [...first.status, ...second.status];
  return status.includes('shadow') && status.includes('purified');
}

function hasNoConflict(candidate: CreatureValues, row: CreatureValues): boolean {
  return (
    COMPARED_FIELDS.every(
      field => candidate[field] === null || row[field] === null || candidate[field] === row[field],
    ) && !hasStatusConflict(candidate, row)
  );
}

/** True when `candidate` already holds everything that `row` says. */
function containsRow(candidate: CreatureValues, row: CreatureValues): boolean {
  return (
    hasNoConflict(candidate, row) &&
    getFingerprint(mergeValues(candidate, row)) === getFingerprint(candidate)
  );
}

const getCpKey = ({ speciesId, form, cp }: CreatureValues) => `${speciesId} ${form} ${cp}`;

export const IDENTICAL_VALUES_RULE: MatchRule = { getKey: getFingerprint, accepts: () => true };

/** The same scan, to which the player has since added details. */
export const CONTAINED_VALUES_RULE: MatchRule = { getKey: getCpKey, accepts: containsRow };

/** The same scan with other details. Without a CP, too little is known to call it the same. */
export const SAME_CP_RULE: MatchRule = {
  getKey: values => (values.cp === null ? null : getCpKey(values)),
  accepts: hasNoConflict,
};

/** IVs and the caught date survive a power-up. */
export const SAME_IVS_AND_DATE_RULE: MatchRule = {
  getKey: values =>
    getKnownIvs(values) && values.caughtDate
      ? [
          values.speciesId,
          values.form,
          values.ivAtk,
          values.ivDef,
          values.ivSta,
          values.caughtDate,
        ].join()
      : null,
  accepts: (candidate, row) => !hasStatusConflict(candidate, row),
};

/** A Mega scan without IVs has no base CP, so its level and HP identify the creature. */
export const SAME_LEVEL_AND_HP_RULE: MatchRule = {
  getKey: ({ speciesId, form, level, hp }) =>
    level === null || hp === null ? null : `${speciesId} ${form} ${level} ${hp}`,
  accepts: (candidate, row) => row.cp === null && hasNoConflict(candidate, row),
};

/** Groups items by the key of `rule`, so that a lookup compares only a few candidates. */
export class MatchIndex<Item> {
  private readonly itemsByKey = new Map<string, Item[]>();

  constructor(
    private readonly rule: MatchRule,
    private readonly getValues: (item: Item) => CreatureValues,
  ) {}

  add(item: Item): void {
    const key = this.rule.getKey(this.getValues(item));
    if (key !== null) {
      const items = this.itemsByKey.get(key) ?? [];
      items.push(item);
      this.itemsByKey.set(key, items);
    }
  }

  find(row: CreatureValues): Item | undefined {
    const { items, index } = this.search(row);
    return items[index];
  }

  /** Like `find`, but removes the item, so that it matches no second row. */
  take(row: CreatureValues): Item | undefined {
    const { items, index } = this.search(row);
    return index === -1 ? undefined : items.splice(index, 1)[0];
  }

  private search(row: CreatureValues) {
    const key = this.itemsByKey.size === 0 ? null : this.rule.getKey(row);
    const items = (key !== null && this.itemsByKey.get(key)) || [];
    return { items, index: items.findIndex(item => this.rule.accepts(this.getValues(item), row)) };
  }
}
