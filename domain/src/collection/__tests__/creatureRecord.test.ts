import { createCreature, getNextUpdatedAt, PERFECT_IVS, updateCreature } from '../../index.ts';

const NOW = '2027-01-10T08:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const EEVEE = { speciesId: 'eevee', form: 'normal' };
const KNOWN_STATS = { ...EEVEE, ...PERFECT_IVS, level: 20, cp: 612, hp: 96 };

describe('createCreature', () => {
  it('stores absent values as unknown and needs details', () => {
    expect(createCreature(EEVEE, 'id', NOW_MS)).toMatchObject({
      cp: null,
      ivAtk: null,
      charged: [],
      needsDetails: true,
    });
  });

  it('needs no details when only the moves and date are unknown', () => {
    expect(createCreature(KNOWN_STATS, 'id', NOW_MS).needsDetails).toBe(false);
  });
});

describe('updateCreature', () => {
  const withUnreadDate = createCreature({ ...KNOWN_STATS, needsDetails: true }, 'id', NOW_MS);

  it('clears needsDetails when the last unknown stat is set', () => {
    const creature = createCreature({ ...KNOWN_STATS, hp: null }, 'id', NOW_MS);
    expect(updateCreature(creature, { hp: 96 }, NOW_MS).needsDetails).toBe(false);
  });

  it('keeps the flag of an unread date through an unrelated edit', () => {
    expect(updateCreature(withUnreadDate, { status: ['shiny'] }, NOW_MS).needsDetails).toBe(true);
  });

  it('clears the flag of an unread date when the date is set', () => {
    const changes = { caughtDate: '2024-05-01' };
    expect(updateCreature(withUnreadDate, changes, NOW_MS).needsDetails).toBe(false);
  });
});

describe('getNextUpdatedAt', () => {
  it('returns the current time after an earlier edit', () => {
    expect(getNextUpdatedAt('2026-01-01T00:00:00.000Z', NOW_MS)).toBe(NOW);
  });

  it('passes the previous edit when the clock is behind', () => {
    expect(getNextUpdatedAt(NOW, NOW_MS - 60_000)).toBe('2027-01-10T08:00:00.001Z');
  });
});
