import {
  CREATURE_STATUSES,
  MEGA_KINDS,
  STAT_FIELDS,
  type CreatureValues,
} from '../../../../domain/src/index.ts';

/** Returns text that is equal for equal values, whatever the order of statuses and Mega forms. */
export function getFingerprint(values: CreatureValues): string {
  const { speciesId, form, fast, charged, status, caughtDate, megaForms, nickname } = values;
  const megaTexts = megaForms.map(mega => `${mega.kind} ${mega.megaLevel} ${mega.screenshotUri}`);
  return [
    speciesId,
    form,
    STAT_FIELDS.map(field => values[field]),
    fast,
    charged,
    [...status].sort(),
    caughtDate,
    megaTexts.sort(),
    nickname,
  ].join('\n');
}

/**
 * Combines two descriptions of one creature, and never replaces a known value with an unknown one.
 * Levels only rise, so the description with the higher level is the later one; `incoming` wins a tie.
 */
export function mergeValues(saved: CreatureValues, incoming: CreatureValues): CreatureValues {
  const isOutdated = (incoming.level ?? Infinity) < (saved.level ?? 0);
  const [earlier, later] = isOutdated ? [incoming, saved] : [saved, incoming];
  const status = [...saved.status, ...incoming.status];
  const megaForms = [...saved.megaForms, ...incoming.megaForms];
  const hasNewMove = later.charged.some(moveId => !earlier.charged.includes(moveId));
  return {
    speciesId: saved.speciesId,
    form: saved.form,
    nickname: later.nickname ?? earlier.nickname,
    cp: later.cp ?? earlier.cp,
    hp: later.hp ?? earlier.hp,
    level: later.level ?? earlier.level,
    ivAtk: later.ivAtk ?? earlier.ivAtk,
    ivDef: later.ivDef ?? earlier.ivDef,
    ivSta: later.ivSta ?? earlier.ivSta,
    fast: later.fast ?? earlier.fast,
    charged: hasNewMove ? later.charged : earlier.charged,
    status: CREATURE_STATUSES.filter(candidate => status.includes(candidate)),
    caughtDate: later.caughtDate ?? earlier.caughtDate,
    isBuddy: saved.isBuddy,
    megaForms: MEGA_KINDS.flatMap(kind => megaForms.find(mega => mega.kind === kind) ?? []),
  };
}
