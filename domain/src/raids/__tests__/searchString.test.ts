import { buildSearchString, MAX_SEARCH_STRING_LENGTH, rankCounters } from '../index.ts';
import { buildCounter, catalog, rayquaza } from './fixtures.ts';

const shadowMamoswine = buildCounter('mamoswine', { shadow: true });

it.each([
  ['en', '473,471&!473,shadow'],
  ['es', '473,471&!473,oscuro'],
  ['pt-BR', '473,471&!473,sombroso'],
  ['ja', '473,471&!473,しゃどう'],
] as const)('requires a shadow in %s', (language, expectedSearch) => {
  expect(buildSearchString(catalog, [shadowMamoswine, buildCounter('glaceon')], language)).toBe(
    expectedSearch,
  );
});

it('accepts any copy when both the shadow and the plain form are counters', () => {
  expect(buildSearchString(catalog, [shadowMamoswine, buildCounter('mamoswine')], 'en')).toBe(
    '473',
  );
});

it('excludes the shadows of a Mega counter', () => {
  const counters = [buildCounter('gardevoir', { form: 'mega' })];
  expect(buildSearchString(catalog, counters, 'en')).toBe('282&!282,!shadow');
});

it('selects a regional form by its localized type', () => {
  const counters = [buildCounter('ninetales', { form: 'alola' })];
  expect(buildSearchString(catalog, counters, 'es')).toContain('&!38,hielo');
});

it('requires a Max tag for Max Battle counters', () => {
  const counters = [
    buildCounter('blissey', { maxBattle: { role: 'tank', gigantamax: false, moveType: 'normal' } }),
  ];
  expect(buildSearchString(catalog, counters, 'en')).toBe('242&dynamax,gigantamax');
});

it('stays within the length limit', () => {
  const search = buildSearchString(catalog, rankCounters(catalog, rayquaza, {}, 300), 'pt-BR');
  expect(search.length).toBeLessThanOrEqual(MAX_SEARCH_STRING_LENGTH);
});

it('is empty without counters', () => {
  expect(buildSearchString(catalog, [], 'en')).toBe('');
});
