import {
  buildCatalog,
  createMoveTemplate,
  createSpeciesTemplate,
  STRONGER_STATS,
} from './fixtures.ts';

const MEOWTH = createSpeciesTemplate(52, 'MEOWTH');

it('stores the cost of a charged move as a positive number', () => {
  expect(buildCatalog([MEOWTH]).findMove('body_slam')).toMatchObject({
    kind: 'charged',
    energy: 33,
  });
});

it('keeps the ID of a fast move when a charged move of the same name is added', () => {
  const catalog = buildCatalog([
    createMoveTemplate('V0900_MOVE_TACKLE'),
    createSpeciesTemplate(52, 'MEOWTH', { cinematicMoves: ['TACKLE'] }),
  ]);

  expect(catalog.species[0]).toMatchObject({ fastMoves: ['tackle'], chargedMoves: ['tackle_900'] });
});

it('resolves a numeric move ID through the template ID', () => {
  const catalog = buildCatalog([
    createMoveTemplate('V0901_MOVE_NEW_BEAM', { movementId: 901 }),
    createSpeciesTemplate(52, 'MEOWTH', { cinematicMoves: [901] }),
  ]);

  expect(catalog.species[0]?.chargedMoves).toEqual(['new_beam']);
});

it('omits a move that has no template', () => {
  const template = createSpeciesTemplate(52, 'MEOWTH', { cinematicMoves: ['BODY_SLAM', 999] });

  expect(buildCatalog([template]).species[0]?.chargedMoves).toEqual(['body_slam']);
});

it('does not list a regular move as elite', () => {
  const template = createSpeciesTemplate(52, 'MEOWTH', { eliteCinematicMove: ['BODY_SLAM'] });

  expect(buildCatalog([template]).species[0]?.eliteMoves).toEqual([]);
});

it('lists the move of a folded costume as elite', () => {
  const catalog = buildCatalog([
    MEOWTH,
    createMoveTemplate('V0341_MOVE_FLY'),
    createSpeciesTemplate(52, 'MEOWTH_BALLOON', { cinematicMoves: ['FLY'] }),
  ]);

  expect(catalog.species[0]?.eliteMoves).toEqual(['fly']);
});

it('gives the move of a form change to the target form only', () => {
  const moveReassignment = { cinematicMoves: [{ replacementMoves: ['ICE_BURN'] }] };
  const catalog = buildCatalog([
    createMoveTemplate('V0467_MOVE_ICE_BURN'),
    createSpeciesTemplate(646, 'KYUREM', {
      formChange: [{ availableForm: ['KYUREM_WHITE'], moveReassignment }],
    }),
    createSpeciesTemplate(646, 'KYUREM_WHITE'),
  ]);

  expect(catalog.species.map(({ chargedMoves }) => chargedMoves)).toEqual([
    ['body_slam'],
    ['body_slam', 'ice_burn'],
  ]);
});

describe('the "+" move of a Mega', () => {
  const movementId = 'TEMP_EVOLUTION_MEGA_V0052_POKEMON_MEOWTH';
  const catalog = buildCatalog([
    createMoveTemplate(`VM_MOVE_${movementId}`, { vfxName: 'body_slam', power: 150 }),
    createSpeciesTemplate(52, 'MEOWTH', {
      tempEvoOverrides: [
        {
          tempEvoId: 'TEMP_EVOLUTION_MEGA',
          stats: STRONGER_STATS,
          typeOverride1: 'POKEMON_TYPE_NORMAL',
          specialMove: movementId,
        },
      ],
    }),
  ]);

  it('is the special move of the Mega form', () => {
    expect(catalog.species[1]?.mega?.specialMove).toBe('body_slam_plus');
  });

  it('is named after the regular move with the same animation', () => {
    expect(catalog.findMove('body_slam_plus')?.name.en).toBe('Body Slam+');
  });
});
