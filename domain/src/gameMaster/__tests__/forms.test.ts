import { buildCatalog, createSpeciesTemplate, STRONGER_STATS } from './fixtures.ts';

const MEOWTH = createSpeciesTemplate(52, 'MEOWTH');

function listFormIds(...templates: Parameters<typeof buildCatalog>[0]): string[] {
  return buildCatalog(templates).species.map(({ form }) => form);
}

it('folds a costume into the form with the same stats', () => {
  expect(listFormIds(MEOWTH, createSpeciesTemplate(52, 'MEOWTH_HAT'))).toEqual(['normal']);
});

it('keeps an unlisted form that has its own stats', () => {
  const galarian = createSpeciesTemplate(52, 'MEOWTH_GALARIAN', { stats: STRONGER_STATS });

  expect(listFormIds(MEOWTH, galarian)).toEqual(['normal', 'galar']);
});

it('folds the costume of a regional form into that form', () => {
  const costume = createSpeciesTemplate(52, 'MEOWTH_SPRING_2030', { stats: STRONGER_STATS });
  const galarian = createSpeciesTemplate(52, 'MEOWTH_GALARIAN', { stats: STRONGER_STATS });

  expect(listFormIds(MEOWTH, costume, galarian)).toEqual(['normal', 'galar']);
});

it('keeps a listed form that has the stats of the default form', () => {
  const templates = ['KELDEO', 'KELDEO_RESOLUTE', 'KELDEO_ORDINARY'].map(name =>
    createSpeciesTemplate(647, name),
  );

  expect(listFormIds(...templates)).toEqual(['normal', 'resolute']);
});

it('prefers the _NORMAL template to the template without a form', () => {
  const normal = createSpeciesTemplate(52, 'MEOWTH_NORMAL', { stats: STRONGER_STATS });

  expect(buildCatalog([MEOWTH, normal]).species).toMatchObject([{ baseAtk: 200 }]);
});

it('skips a template without stats', () => {
  expect(listFormIds(MEOWTH, createSpeciesTemplate(53, 'PERSIAN', { stats: {} }))).toHaveLength(1);
});

it('resolves an evolution into a costume to the plain form', () => {
  const catalog = buildCatalog([
    createSpeciesTemplate(52, 'MEOWTH', {
      evolutionBranch: [{ evolution: 'PERSIAN', form: 'PERSIAN_HAT', candyCost: 50 }],
    }),
    createSpeciesTemplate(53, 'PERSIAN'),
    createSpeciesTemplate(53, 'PERSIAN_HAT'),
  ]);

  expect(catalog.species[0]?.evolutions).toEqual([
    { speciesId: 'persian', form: 'normal', candyCost: 50 },
  ]);
});

it('skips a temporary evolution without a tempEvoId', () => {
  const template = createSpeciesTemplate(52, 'MEOWTH', {
    tempEvoOverrides: [{ stats: STRONGER_STATS }],
  });

  expect(listFormIds(template)).toEqual(['normal']);
});

it('lists a Mega once when two forms share it', () => {
  const tempEvoOverrides = [
    { tempEvoId: 'TEMP_EVOLUTION_MEGA', stats: STRONGER_STATS, typeOverride1: 'POKEMON_TYPE_DARK' },
  ];
  const templates = ['MEOWSTIC', 'MEOWSTIC_FEMALE'].map(name =>
    createSpeciesTemplate(678, name, { tempEvoOverrides }),
  );

  expect(listFormIds(...templates)).toEqual(['normal', 'female', 'mega']);
});

it('names an unlisted form after its ID', () => {
  const form = createSpeciesTemplate(52, 'MEOWTH_DEEP_SEA', { stats: STRONGER_STATS });

  expect(buildCatalog([MEOWTH, form]).species[1]?.displayName?.en).toBe('Meowth (Deep Sea)');
});
