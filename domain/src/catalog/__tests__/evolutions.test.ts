import { getBundledCatalog, listEvolutions, listMegaForms } from '../index.ts';
import { formatKey, getSpecies } from './getSpecies.ts';

const catalog = getBundledCatalog();

function listStages(speciesId: string, form?: string) {
  return listEvolutions(catalog, getSpecies(speciesId, form)).map(({ species, candyCost }) => [
    formatKey(species),
    candyCost,
  ]);
}

describe('listEvolutions', () => {
  it('accumulates candy along every branch', () => {
    expect(listStages('oddish')).toEqual([
      ['gloom/normal', 25],
      ['vileplume/normal', 125],
      ['bellossom/normal', 125],
    ]);
  });

  it('follows the evolution of a regional form', () => {
    expect(listStages('meowth', 'galar')).toEqual([['perrserker/normal', 50]]);
  });

  it('returns nothing for a final stage', () => {
    expect(listStages('charizard')).toEqual([]);
  });

  it('does not treat a form change as an evolution', () => {
    expect(listStages('zygarde', 'ten_percent')).toEqual([]);
  });
});

describe('listMegaForms', () => {
  it('returns both branches', () => {
    expect(listMegaForms(catalog, getSpecies('charizard')).map(formatKey)).toEqual([
      'charizard/mega_x',
      'charizard/mega_y',
    ]);
  });

  it('returns nothing for a regional form that cannot Mega Evolve', () => {
    expect(listMegaForms(catalog, getSpecies('slowbro', 'galar'))).toEqual([]);
  });
});
