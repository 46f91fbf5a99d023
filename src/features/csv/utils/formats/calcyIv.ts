import { CREATURE_STATUSES, type CreatureStatus } from '../../../../../domain/src/index.ts';
import { SkippedRowError } from '../csvErrors';
import type { CsvRow } from '../csvRow';
import { createScannedCreature, type ScannerFormat } from './scannedCreature';

const SHADOW_CODE = 2;
const PURIFIED_CODE = 3;
const LEVEL_NUMBER = /\d+([.,][05]0*(?!\d))?(e[+-]?\d+)?/gi;
const STATUS_SUFFIX = /\s+(shadow|purified)\b/i;

function readStatus(row: CsvRow): CreatureStatus[] {
  const shadowCode = row.getNumber('ShadowForm');
  const nameSuffix = STATUS_SUFFIX.exec(row.getText('Name'))?.[1]?.toLowerCase();
  const dynamaxCode = row.getText('Dynamax').toUpperCase();
  const hasStatus: Record<CreatureStatus, boolean> = {
    shiny: false,
    shadow: shadowCode === SHADOW_CODE || nameSuffix === 'shadow',
    purified: shadowCode === PURIFIED_CODE || nameSuffix === 'purified',
    lucky: row.getFlag('Lucky?'),
    dynamax: dynamaxCode === 'D',
    gigantamax: dynamaxCode === 'G',
  };
  return CREATURE_STATUSES.filter(status => hasStatus[status]);
}

/** `Level` is one candidate when `possibleLevels` lists several. */
function readLevel(row: CsvRow): number | null {
  const levels = row.getText('possibleLevels').match(LEVEL_NUMBER) ?? [];
  return levels.length > 1 ? null : row.getNumber('Level');
}

export const CALCY_IV_FORMAT: ScannerFormat = {
  name: 'calcy_iv',
  requiredColumns: ['Nr', 'Name', 'Level', 'CP', 'HP', 'ØATT IV', 'ØDEF IV', 'ØHP IV', 'Unique?'],
  optionalColumns: [
    'Ancestor?',
    'Temp Evo',
    'Nickname',
    'possibleLevels',
    'Fast move',
    'Special move',
    'Special move 2',
    'Lucky?',
    'ShadowForm',
    'Dynamax',
    'Catch Date',
  ],
  moveColumns: { fast: ['Fast move'], charged: ['Special move', 'Special move 2'] },
  columnByField: {
    form: 'Name',
    nickname: 'Nickname',
    cp: 'CP',
    hp: 'HP',
    level: 'Level',
    ivAtk: 'ØATT IV',
    ivDef: 'ØDEF IV',
    ivSta: 'ØHP IV',
    status: 'ShadowForm',
    caughtDate: 'Catch Date',
  },

  readRow(row, context) {
    if (row.getFlag('Ancestor?')) {
      throw new SkippedRowError({ code: 'earlier_scan' });
    }
    const dex = row.getNumber('Nr');
    const label = `${row.getText('Name').replace(STATUS_SUFFIX, '')} ${row.getText('Temp Evo')}`;
    const description = context.resolver.splitLabel(dex, label);
    const nickname = row.getText('Nickname');
    // The IV cells are averages over the possible spreads unless `Unique?` is set.
    const hasExactIvs = row.getFlag('Unique?');
    return createScannedCreature(row, CALCY_IV_FORMAT, context, description, {
      nickname: nickname === description.name ? null : nickname,
      cp: row.getNumber('CP'),
      hp: row.getNumber('HP'),
      level: readLevel(row),
      ivAtk: hasExactIvs ? row.getNumber('ØATT IV') : null,
      ivDef: hasExactIvs ? row.getNumber('ØDEF IV') : null,
      ivSta: hasExactIvs ? row.getNumber('ØHP IV') : null,
      status: readStatus(row),
      caughtDate: context.readDate(row),
    });
  },
};
