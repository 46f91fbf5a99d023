import { getBundledCatalog } from '../../catalog/index.ts';
import { createCreature, type Creature } from '../../collection/index.ts';
import { calculateCp, calculateHp, type Ivs } from '../../stats/index.ts';
import { resolveAppraisal, type AppraisalEvidence, type ImportItem } from '../index.ts';

export const catalog = getBundledCatalog();
export const CONTEXT = { catalog, dateOrder: 'MDY', today: '2026-06-15' } as const;
export const IVS: Ivs = { ivAtk: 12, ivDef: 10, ivSta: 14 };
export const OTHER_IVS: Ivs = { ivAtk: 3, ivDef: 4, ivSta: 5 };
export const NOW_MS = Date.parse('2026-06-15T12:00:00Z');

interface Specimen {
  speciesId?: string;
  form?: string;
  level?: number;
  ivs?: Ivs;
}

export function getStats({
  speciesId = 'snorlax',
  form = 'normal',
  level = 25,
  ivs = IVS,
}: Specimen) {
  const species = catalog.findSpecies({ speciesId, form })!;
  return { cp: calculateCp(species, ivs, level), hp: calculateHp(species, ivs, level), level };
}

/** Returns the evidence of a fully legible screenshot of a creature caught on 2024-05-01. */
export function createEvidence(
  specimen: Specimen = {},
  overrides: Partial<AppraisalEvidence> = {},
): AppraisalEvidence {
  const { cp, hp } = getStats(specimen);
  return {
    species: { speciesIds: [specimen.speciesId ?? 'snorlax'], isExact: true },
    ivs: specimen.ivs ?? IVS,
    cpReadings: [cp, cp, cp],
    hpReadings: [hp, hp],
    printedDate: { year: 2024, first: 5, second: 1, isYearFirst: false },
    isLucky: false,
    ...overrides,
  };
}

export function createItem(
  id: string,
  specimen: Specimen = {},
  overrides: Partial<AppraisalEvidence> = {},
): ImportItem {
  const appraisal = resolveAppraisal(createEvidence(specimen, overrides), CONTEXT);
  return { id, appraisal: { ...appraisal, speciesId: appraisal.speciesId! } };
}

export function createSaved(id: string, values: Partial<Creature> = {}): Creature {
  const defaults = { speciesId: 'snorlax', form: 'normal', caughtDate: '2024-05-01' };
  return createCreature({ ...defaults, ...values }, id, 0);
}
