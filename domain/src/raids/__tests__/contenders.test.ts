import { generateVariedCollection } from '../../../../dev/samples/generateVariedCollection.ts';
import { listContenders } from '../engine/contenders.ts';
import { createBossOpponent } from '../engine/opponent.ts';
import { listOwnedCombatants, type OwnedCombatant } from '../engine/ownedCombatant.ts';
import { TEAM_SIZE } from '../engine/raidModel.ts';
import { createRaidScorer } from '../engine/raidScorer.ts';
import { selectBest } from '../engine/scorer.ts';
import { findTeamImprovement } from '../teamImprovement.ts';
import { buildBoss, catalog } from './fixtures.ts';

const creatures = generateVariedCollection(catalog, 3000);

describe.each([
  buildBoss('rayquaza', '5'),
  buildBoss('dialga', '5'),
  buildBoss('snorlax', '3'),
  buildBoss('pikachu', '1'),
])('the contenders against $speciesId', boss => {
  const scorer = createRaidScorer(catalog, [createBossOpponent(catalog, boss, {})]);
  const contenders = listContenders(catalog, scorer, creatures, TEAM_SIZE);

  function rank(combatants: OwnedCombatant[]) {
    const team = selectBest(scorer, combatants, TEAM_SIZE);
    const reserves = combatants.filter(other => team.every(pick => pick.combatant !== other));
    const improvement = findTeamImprovement({ catalog, scorer, team, reserves, targetLevel: 50 });
    return { creatureIds: team.map(pick => pick.combatant.creature.id), improvement };
  }

  it('give the team and the improvement of the whole collection', () => {
    expect(rank(contenders)).toEqual(rank(listOwnedCombatants(catalog, creatures)));
  });

  it('are under half of the collection', () => {
    expect(contenders.length).toBeLessThan(creatures.length / 2);
  });
});
