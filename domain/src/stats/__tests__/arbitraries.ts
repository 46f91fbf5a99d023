import fc from 'fast-check';
import { getBundledCatalog, listLevels, type Species } from '../../index.ts';

export const catalog = getBundledCatalog();
export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

export function getSpecies(speciesId: string, form = 'normal'): Species {
  return catalog.findSpecies({ speciesId, form })!;
}

export function createIvs(ivAtk: number, ivDef: number, ivSta: number) {
  return { ivAtk, ivDef, ivSta };
}

const iv = fc.integer({ min: 0, max: 15 });
export const anyIvs = fc.record({ ivAtk: iv, ivDef: iv, ivSta: iv });
export const anySpecies = fc.nat(catalog.species.length - 1).map(index => catalog.species[index]!);
export const anyLevel = fc.constantFrom(...listLevels());
