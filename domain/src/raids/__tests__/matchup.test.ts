import { listRaidCombatants, listUsableMoves } from '../engine/combatant.ts';
import { getLearnset } from '../engine/learnset.ts';
import { createMatchup, createMovesetBound, createThreat } from '../engine/matchup.ts';
import { createBossOpponent } from '../engine/opponent.ts';
import { calculatePerformance } from '../engine/raidModel.ts';
import { buildBoss, catalog, rayquaza } from './fixtures.ts';

const ROUNDING_ERROR = 1e-9;

it.each([rayquaza, buildBoss('magikarp', '1')])(
  'no moveset exceeds its bound against $speciesId',
  boss => {
    const opponent = createBossOpponent(catalog, boss, {});
    const exceedingCombatants = listRaidCombatants(catalog, 40).filter(combatant => {
      const threat = createThreat(opponent, combatant.species.types);
      const getBound = createMovesetBound(
        createMatchup(threat, getLearnset(catalog, combatant.species)),
        combatant,
      );
      const moves = listUsableMoves(catalog, combatant);
      return moves.fast.some(fast =>
        moves.charged.some(charged => {
          const { effectiveDps } = calculatePerformance(
            opponent,
            threat.incomingDamage,
            combatant,
            fast,
            charged,
          );
          return effectiveDps > getBound(fast, charged) + ROUNDING_ERROR;
        }),
      );
    });
    expect(exceedingCombatants.map(({ species }) => species.id)).toEqual([]);
  },
);
