import {
  listMoveOptions,
  setCreatureStatus,
  type CreatureStatus,
  type Species,
} from '../../index.ts';
import { catalog, getSpecies } from '../../stats/__tests__/arbitraries.ts';

const charizard = getSpecies('charizard');

describe('setCreatureStatus', () => {
  it('replaces shadow with purified and keeps other tags', () => {
    const values = { status: ['shiny', 'shadow'] as CreatureStatus[], charged: [] };
    expect(setCreatureStatus(values, charizard, 'purified', true).status).toEqual([
      'shiny',
      'purified',
    ]);
  });

  it('removes Frustration with the shadow status', () => {
    const values = { status: ['shadow' as const], charged: ['frustration', 'overheat'] };
    expect(setCreatureStatus(values, charizard, 'shadow', false)).toEqual({
      status: [],
      charged: ['overheat'],
    });
  });

  it('adds a tag only once', () => {
    const values = { status: ['lucky' as const], charged: [] };
    expect(setCreatureStatus(values, charizard, 'lucky', true).status).toEqual(['lucky']);
  });
});

describe('listMoveOptions', () => {
  const listCharged = (species: Species, status: CreatureStatus[]) =>
    listMoveOptions(catalog, species, status).charged.map(
      ({ move, source }) => `${move.id} ${source}`,
    );

  it('marks elite moves', () => {
    expect(listCharged(charizard, [])).toContain('blast_burn elite');
  });

  it('offers no Frustration to an ordinary creature', () => {
    expect(listCharged(charizard, []).join()).not.toContain('frustration');
  });

  it.each([
    ['shadow', 'frustration shadow'],
    ['purified', 'return purified'],
  ] as const)('offers a %s creature its exclusive move', (status, expected) => {
    expect(listCharged(charizard, [status])).toContain(expected);
  });

  it('offers Apex Lugia its own shadow move', () => {
    expect(listCharged(getSpecies('lugia', 'apex'), ['shadow'])).toContain('aeroblast_plus shadow');
  });
});
