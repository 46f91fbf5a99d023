import type { CreatureStatus } from '../../../../../domain/src/index.ts';
import type { CsvRow } from '../csvRow';
import { createScannedCreature, type ScannerFormat } from './scannedCreature';

const STATUS_BY_SHADOW_CODE: CreatureStatus[][] = [[], ['shadow'], ['purified']];

function readStatus(row: CsvRow): CreatureStatus[] {
  const shadowStatus = STATUS_BY_SHADOW_CODE[row.getNumber('Shadow/Purified') ?? 0];
  if (!shadowStatus) {
    throw row.createValueError('Shadow/Purified');
  }
  return row.getFlag('Lucky') ? [...shadowStatus, 'lucky'] : [...shadowStatus];
}

export const POKE_GENIE_FORMAT: ScannerFormat = {
  name: 'poke_genie',
  requiredColumns: [
    'Name',
    'Form',
    'CP',
    'HP',
    'Atk IV',
    'Def IV',
    'Sta IV',
    'Level Min',
    'Level Max',
  ],
  optionalColumns: [
    'Pokemon Number',
    'Pokemon',
    'Quick Move',
    'Charge Move',
    'Charge Move 2',
    'Catch Date',
    'Lucky',
    'Shadow/Purified',
  ],
  moveColumns: { fast: ['Quick Move'], charged: ['Charge Move', 'Charge Move 2'] },
  columnByField: {
    form: 'Form',
    cp: 'CP',
    hp: 'HP',
    level: 'Level Min',
    ivAtk: 'Atk IV',
    ivDef: 'Def IV',
    ivSta: 'Sta IV',
    caughtDate: 'Catch Date',
  },

  readRow(row, context) {
    const description = {
      // Exports from 2023 name the dex column `Pokemon`.
      dex: row.getNumber('Pokemon Number') ?? row.getNumber('Pokemon'),
      name: row.getText('Name'),
      formText: row.getText('Form'),
    };
    const minLevel = row.getNumber('Level Min');
    return createScannedCreature(row, POKE_GENIE_FORMAT, context, description, {
      cp: row.getNumber('CP'),
      hp: row.getNumber('HP'),
      level: minLevel === row.getNumber('Level Max') ? minLevel : null,
      // These cells are empty when unresolved. `IV Avg` is then an estimate, so it is not read.
      ivAtk: row.getNumber('Atk IV'),
      ivDef: row.getNumber('Def IV'),
      ivSta: row.getNumber('Sta IV'),
      status: readStatus(row),
      caughtDate: context.readDate(row),
    });
  },
};
