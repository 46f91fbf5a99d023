import { randomUUID } from 'node:crypto';
import { getBundledCatalog, type Creature } from '../../../../../domain/src/index.ts';
import { prepareImport, readCsv, type ImportPlan } from '..';

type Cells = Record<string, string | number>;

export const catalog = getBundledCatalog();
export const NOW_MS = Date.UTC(2027, 0, 10);

const POKE_GENIE_ROW: Cells = {
  Index: 1,
  Name: 'Charizard',
  Form: '',
  'Pokemon Number': 6,
  CP: 2889,
  HP: 158,
  'Atk IV': 15,
  'Def IV': 15,
  'Sta IV': 15,
  'IV Avg': '100.0',
  'Level Min': '40.0',
  'Level Max': '40.0',
  'Quick Move': 'Fire Spin',
  'Charge Move': 'Blast Burn',
  'Charge Move 2': '',
  'Catch Date': '5/21/2024',
  Lucky: 0,
  'Shadow/Purified': 0,
};

const CALCY_ROW: Cells = {
  'Ancestor?': 0,
  Nr: 52,
  Name: 'Meowth',
  'Temp Evo': '-',
  Nickname: 'Meowth',
  Level: '20.0',
  possibleLevels: '20.0',
  CP: 427,
  HP: 80,
  'ØATT IV': '15.0',
  'ØDEF IV': '15.0',
  'ØHP IV': '15.0',
  'Unique?': 1,
  'Fast move': ' - ',
  'Lucky?': 0,
  ShadowForm: 1,
  Dynamax: '?',
  'Catch Date': '2026-?-?',
};

export const UNKNOWN_IVS = { 'Atk IV': '', 'Def IV': '', 'Sta IV': '', 'IV Avg': '91.3' };
export const LEVEL_20 = { CP: 1651, HP: 120, 'Level Min': 20, 'Level Max': 20 };
export const MEGA_X = { Form: 'Mega X', CP: 3850 };

function createCsv(defaultRow: Cells, rows: Cells[]): string {
  const lines = rows.map(row => Object.values({ ...defaultRow, ...row }).join());
  return [Object.keys(defaultRow).join(), ...lines].join('\n') + '\n';
}

/** Each argument overrides cells of a perfect level 40 Charizard. */
export const createPokeGenieCsv = (...rows: Cells[]) => createCsv(POKE_GENIE_ROW, rows);
/** Each argument overrides cells of a perfect level 20 Meowth. */
export const createCalcyCsv = (...rows: Cells[]) => createCsv(CALCY_ROW, rows);

export async function readValues(text: string) {
  return (await readCsv(text, catalog)).creatures.map(({ values }) => values);
}

export function planText(text: string, savedCreatures: Creature[] = []): Promise<ImportPlan> {
  return prepareImport(text, catalog, savedCreatures, { nowMs: NOW_MS, createId: randomUUID });
}
