import { parseTranslations } from '../index.ts';
import { buildCatalog, createSpeciesTemplate } from './fixtures.ts';

const MEOWTH = createSpeciesTemplate(52, 'MEOWTH');

describe('amendments', () => {
  const wartortle = createSpeciesTemplate(8, 'WARTORTLE');
  const olderSource = { version: '2026-09-19T00:00:00Z' };

  it('apply to an older game master', () => {
    expect(buildCatalog([wartortle], olderSource).species[0]?.fastMoves).toContain('waterfall');
  });

  it('advance the version of an older game master', () => {
    expect(buildCatalog([wartortle], olderSource).version).toMatch(/^2026-12-29T/);
  });

  it('leave a newer game master unchanged', () => {
    expect(buildCatalog([wartortle]).species[0]?.fastMoves).toEqual(['tackle']);
  });
});

describe('names', () => {
  const names = parseTranslations({
    en: { poke_52: 'Meowth', poke_52_e1: 'Mega Meowth', poke_772: 'Type: Null' },
    es: { poke_772: 'Type: Null' },
    'pt-BR': {},
    ja: { poke_52: 'ニャース' },
  });

  it('come from the translation files, with English for a missing key', () => {
    expect(buildCatalog([MEOWTH], { names }).species[0]?.name).toEqual({
      en: 'Meowth',
      es: 'Meowth',
      'pt-BR': 'Meowth',
      ja: 'ニャース',
    });
  });

  it('are corrected by the override table', () => {
    const catalog = buildCatalog([createSpeciesTemplate(772, 'TYPENULL')], { names });

    expect(catalog.species[0]?.name.es).toBe('Código Cero');
  });
});

it('uses the release status that the caller passes', () => {
  const releaseStatus = { unreleasedForms: ['meowth/normal'], releasedShadowForms: [] };

  expect(buildCatalog([MEOWTH], { releaseStatus }).species[0]?.isReleased).toBe(false);
});

it('sorts species by dex number, whatever the order of the templates', () => {
  const catalog = buildCatalog([createSpeciesTemplate(53, 'PERSIAN'), MEOWTH]);

  expect(catalog.species.map(({ dex }) => dex)).toEqual([52, 53]);
});

it('rejects a game master without species', () => {
  expect(() => buildCatalog([])).toThrow('templates must contain pokemonSettings');
});

it('rejects a version that is not an instant', () => {
  expect(() => buildCatalog([MEOWTH], { version: 'latest' })).toThrow('received "latest"');
});

it('rejects an unknown type', () => {
  const template = createSpeciesTemplate(52, 'MEOWTH', { type: 'POKEMON_TYPE_STELLAR' });

  expect(() => buildCatalog([template])).toThrow('POKEMON_TYPE_STELLAR');
});
