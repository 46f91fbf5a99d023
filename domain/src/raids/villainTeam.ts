import type { Catalog } from '../catalog/createCatalog.ts';
import type { SpeciesReference } from '../catalog/types.ts';
import type { Creature } from '../collection/creature.ts';
import { createCatalogCombatant, listRaidCombatants, type Combatant } from './engine/combatant.ts';
import { createBossOpponent, requireSpecies, type Opponent } from './engine/opponent.ts';
import { listOwnedCombatants } from './engine/ownedCombatant.ts';
import { createRaidScorer } from './engine/raidScorer.ts';
import { selectBest, type Rating, type Scorer } from './engine/scorer.ts';
import { toOwnedPick, type OwnedPick } from './ownedPick.ts';
import type { RankedCounter } from './raidBoss.ts';
import { DEFAULT_COUNTER_LEVEL, toRankedCounter } from './rankCounters.ts';

/** The options of each slot of a villain's lineup, in battle order. */
export type LineupSlots = readonly (readonly SpeciesReference[])[];

/** The option keeps a five-star boss's HP, so that fainting lowers the score of a frail pick. */
function createVillainOpponent(catalog: Catalog, option: SpeciesReference): Opponent {
  const { speciesId, form } = option;
  const species = requireSpecies(catalog, option);
  const { attack, defense } = createCatalogCombatant(species, DEFAULT_COUNTER_LEVEL, 'shadow');
  const boss = { speciesId, form, tier: '5' as const, shadow: false, moves: [] };
  return { ...createBossOpponent(catalog, boss, {}), attack, defense };
}

function createSlotScorers(catalog: Catalog, slots: LineupSlots): Scorer[] {
  return slots.map((options, index) => {
    if (options.length === 0) {
      throw new RangeError(`slots[${index}] must have at least one option`);
    }
    return createRaidScorer(
      catalog,
      options.map(option => createVillainOpponent(catalog, option)),
    );
  });
}

/** Megas are left out because a lineup takes minutes and is not worth the Mega Energy. */
function listCatalogCombatants(catalog: Catalog): Combatant[] {
  return listRaidCombatants(catalog, DEFAULT_COUNTER_LEVEL).filter(({ species }) => !species.mega);
}

/** Fills the slots in order, each with the best combatant whose key no earlier pick has. */
function fillSlots<Subject extends Combatant>(
  scorers: Scorer[],
  combatants: Subject[],
  getKey: (combatant: Subject) => string,
): Rating<Subject>[] {
  const team: Rating<Subject>[] = [];
  for (const scorer of scorers) {
    const usedKeys = team.map(({ combatant }) => getKey(combatant));
    const available = combatants.filter(combatant => !usedKeys.includes(getKey(combatant)));
    team.push(...selectBest(scorer, available, 1));
  }
  return team;
}

/**
 * Returns one counter per slot, in slot order and of distinct species. Throws a RangeError for an
 * empty slot or an option outside `catalog`.
 */
export function pickVillainTeam(catalog: Catalog, slots: LineupSlots): RankedCounter[] {
  const scorers = createSlotScorers(catalog, slots);
  return fillSlots(scorers, listCatalogCombatants(catalog), ({ species }) => species.id).map(
    rating => toRankedCounter(rating, null),
  );
}

/** As `pickVillainTeam`, from distinct `creatures`. A small collection fills only the first slots. */
export function pickOwnedVillainTeam(
  catalog: Catalog,
  slots: LineupSlots,
  creatures: readonly Creature[],
): OwnedPick[] {
  const scorers = createSlotScorers(catalog, slots);
  const catalogCombatants = listCatalogCombatants(catalog);
  const combatants = listOwnedCombatants(catalog, creatures);
  return fillSlots(scorers, combatants, ({ creature }) => creature.id).map((rating, index) => {
    const [bestRating] = selectBest(scorers[index]!, catalogCombatants, 1);
    return toOwnedPick(catalog, rating, null, bestRating);
  });
}
