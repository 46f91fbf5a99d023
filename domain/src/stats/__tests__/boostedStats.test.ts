import { calculateBestBuddyStats, calculateSuperMaxStats, PERFECT_IVS } from '../../index.ts';
import { getSpecies } from './arbitraries.ts';

describe('Best Buddy stats', () => {
  const charizard = getSpecies('charizard');

  it('add one level', () => {
    expect(calculateBestBuddyStats(charizard, PERFECT_IVS, 40)).toMatchObject({
      level: 41,
      cp: 2926,
    });
  });

  it('stop at level 51', () => {
    expect(calculateBestBuddyStats(charizard, PERFECT_IVS, 51).level).toBe(51);
  });
});

describe('Super Max stats', () => {
  it('add two levels', () => {
    const stats = calculateSuperMaxStats(getSpecies('mewtwo', 'mega_x'), PERFECT_IVS, 50);
    expect(stats).toMatchObject({ level: 52, isPreview: false });
  });

  it('use the bonus that the catalog gives', () => {
    expect(calculateSuperMaxStats(getSpecies('glalie', 'mega'), PERFECT_IVS, 51).level).toBe(55);
  });

  it('are a preview for a form without Super Max', () => {
    const stats = calculateSuperMaxStats(getSpecies('charizard', 'mega_x'), PERFECT_IVS, 40);
    expect(stats).toMatchObject({ level: 42, isPreview: true });
  });
});
