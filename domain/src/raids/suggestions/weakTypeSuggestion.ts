import { getSpeciesReference, type Catalog } from '../../catalog/createCatalog.ts';
import { CREATURE_TYPES, type CreatureType, type SpeciesReference } from '../../catalog/types.ts';
import type { Creature } from '../../collection/creature.ts';
import { findBaseSpecies } from '../baseSpecies.ts';
import { createCatalogCombatant, listRaidCombatants, type Combatant } from '../engine/combatant.ts';
import { UNKNOWN_TYPE_INDEX, type BattleMove } from '../engine/learnset.ts';
import type { Opponent } from '../engine/opponent.ts';
import { createOwnedCombatant, type OwnedCombatant } from '../engine/ownedCombatant.ts';
import { createRaidScorer } from '../engine/raidScorer.ts';
import { selectBest, type Rating, type Scorer } from '../engine/scorer.ts';
import type { RaidBoss } from '../raidBoss.ts';
import { isMaxBattle, RAID_TIER_RULES } from '../raidTier.ts';
import { DEFAULT_COUNTER_LEVEL } from '../rankCounters.ts';

const SUPER_EFFECTIVE_MULTIPLIER = 1.6;
/** The catch must reach this share of the best non-Mega attacker of its type. */
const MIN_SHARE_OF_BEST = 0.7;
/** A type is weak when the player's best attacker is below this share of the catch. */
const MAX_OWNED_SHARE = 0.8;

/** The catch from `bossId`, at level 40, would be the player's best attacker of `type`. */
export interface WeakTypeSuggestion {
  kind: 'improve_type';
  bossId: string;
  catchSpecies: SpeciesReference;
  type: CreatureType;
  /** The player's best attacker of `type`, or null when there is none. */
  creatureId: string | null;
  /** The score of `creatureId` divided by that of the catch; 0 when there is none. */
  ownedShare: number;
}

const TYPELESS_MOVE = {
  id: 'typeless',
  type: 'normal',
  typeIndex: UNKNOWN_TYPE_INDEX,
  source: 'standard',
  hiddenPowerType: null,
  megaLevel: null,
} satisfies Partial<BattleMove>;

/** Returns a typical five-star boss that is weak only to `weakness` and deals neutral damage. */
function createGenericOpponent(weakness: CreatureType): Opponent {
  return {
    attack: 200,
    defense: 180,
    hp: RAID_TIER_RULES['5'].hp,
    moves: {
      fast: [{ ...TYPELESS_MOVE, power: 14, energy: 10, seconds: 1 }],
      charged: [{ ...TYPELESS_MOVE, power: 110, energy: 50, seconds: 3 }],
    },
    weather: null,
    multipliers: [...CREATURE_TYPES, null].map(type =>
      type === weakness ? SUPER_EFFECTIVE_MULTIPLIER : 1,
    ),
  };
}

/** Returns the best of `creatures` that have `type`, or the first that reaches `targetScore`. */
function findOwnedAttacker(
  catalog: Catalog,
  scorer: Scorer,
  creatures: readonly Creature[],
  type: CreatureType,
  targetScore: number,
): Rating<OwnedCombatant> | null {
  let best: Rating<OwnedCombatant> | null = null;
  for (const creature of creatures) {
    const species = catalog.findSpecies(creature);
    if (species?.types.includes(type)) {
      const minScore: number = best?.score ?? 0;
      best = scorer.rate(createOwnedCombatant(catalog, creature, species), minScore) ?? best;
      if (best && best.score >= targetScore) {
        break;
      }
    }
  }
  return best;
}

/** Lists the types in which a catch from `bosses` beats the collection, the weakest type first. */
export function listWeakTypeSuggestions(
  catalog: Catalog,
  creatures: readonly Creature[],
  bosses: readonly RaidBoss[],
): WeakTypeSuggestion[] {
  const catches = bosses.flatMap(boss => {
    const species = isMaxBattle(boss.tier) ? undefined : findBaseSpecies(catalog, boss);
    const variant = boss.shadow ? 'shadow' : 'plain';
    return species
      ? [{ boss, ...createCatalogCombatant(species, DEFAULT_COUNTER_LEVEL, variant) }]
      : [];
  });
  if (catches.length === 0) {
    return [];
  }
  const catalogCombatants = listRaidCombatants(catalog, DEFAULT_COUNTER_LEVEL).filter(
    ({ species }) => !species.mega,
  );

  function suggestForType(type: CreatureType): WeakTypeSuggestion[] {
    const scorer = createRaidScorer(catalog, [createGenericOpponent(type)]);
    const findBest = <Subject extends Combatant>(combatants: Subject[]) =>
      selectBest(
        scorer,
        combatants.filter(({ species }) => species.types.includes(type)),
        1,
      )[0];

    const caught = findBest(catches);
    if (caught?.charged.type !== type) {
      return [];
    }
    const sufficientScore = MAX_OWNED_SHARE * caught.score;
    const owned = findOwnedAttacker(catalog, scorer, creatures, type, sufficientScore);
    if (
      (owned?.score ?? 0) >= sufficientScore ||
      caught.score < MIN_SHARE_OF_BEST * (findBest(catalogCombatants)?.score ?? 0)
    ) {
      return [];
    }
    return [
      {
        kind: 'improve_type',
        bossId: caught.combatant.boss.id,
        catchSpecies: getSpeciesReference(caught.combatant.species),
        type,
        creatureId: owned?.combatant.creature.id ?? null,
        ownedShare: (owned?.score ?? 0) / caught.score,
      },
    ];
  }

  // No defender is weak to the normal type.
  return CREATURE_TYPES.filter(type => type !== 'normal')
    .flatMap(suggestForType)
    .sort((first, second) => first.ownedShare - second.ownedShare);
}
