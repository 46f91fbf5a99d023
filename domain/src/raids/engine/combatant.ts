import type { Catalog } from '../../catalog/createCatalog.ts';
import type { Species } from '../../catalog/types.ts';
import type { Creature } from '../../collection/creature.ts';
import { calculateHp, PERFECT_IVS, type Ivs } from '../../stats/combatStats.ts';
import { getCpMultiplier } from '../../stats/cpMultiplier.ts';
import { getLearnset, type BattleMove, type Learnset } from './learnset.ts';

const SHADOW_ATTACK_MULTIPLIER = Math.fround(1.2);
const SHADOW_DEFENSE_MULTIPLIER = Math.fround(0.8333333);
const CATALOG_MEGA_LEVEL = 1;
/** Affects only the speed of a ranking. */
const STRONG_BASE_ATTACK = 240;

interface CombatantTraits<Saved extends Creature | null> {
  shadow: boolean;
  gigantamax: boolean;
  megaLevel: number;
  /** The saved record, or null for an ideal copy from the catalog. */
  creature: Saved;
}

/** One attacker with its effective stats. */
export interface Combatant<
  Saved extends Creature | null = Creature | null,
> extends CombatantTraits<Saved> {
  species: Species;
  attack: number;
  defense: number;
  hp: number;
}

export function createCombatant<Saved extends Creature | null>(
  species: Species,
  ivs: Ivs,
  level: number,
  { shadow, gigantamax, megaLevel, creature }: CombatantTraits<Saved>,
): Combatant<Saved> {
  const multiplier = getCpMultiplier(level);
  return {
    species,
    shadow,
    gigantamax,
    megaLevel,
    creature,
    attack: (species.baseAtk + ivs.ivAtk) * multiplier * (shadow ? SHADOW_ATTACK_MULTIPLIER : 1),
    defense: (species.baseDef + ivs.ivDef) * multiplier * (shadow ? SHADOW_DEFENSE_MULTIPLIER : 1),
    hp: calculateHp(species, ivs, level),
  };
}

export function createCatalogCombatant(
  species: Species,
  level: number,
  variant: 'plain' | 'shadow' | 'gigantamax',
): Combatant {
  return createCombatant(species, PERFECT_IVS, level, {
    shadow: variant === 'shadow',
    gigantamax: variant === 'gigantamax',
    megaLevel: CATALOG_MEGA_LEVEL,
    creature: null,
  });
}

/** Strong attackers come first, so that `selectBest` has a high score to reject the others with. */
function createRaidCombatants(catalog: Catalog, level: number): Combatant[] {
  const releasedSpecies = catalog.species.filter(({ isReleased }) => isReleased);
  const combatants: Combatant[] = [];
  for (const species of [
    ...releasedSpecies.filter(({ baseAtk }) => baseAtk >= STRONG_BASE_ATTACK),
    ...releasedSpecies.filter(({ baseAtk }) => baseAtk < STRONG_BASE_ATTACK),
  ]) {
    combatants.push(createCatalogCombatant(species, level, 'plain'));
    if (species.shadow?.isReleased && !species.mega) {
      combatants.push(createCatalogCombatant(species, level, 'shadow'));
    }
  }
  return combatants;
}

const latestListsByCatalog = new WeakMap<Catalog, { level: number; combatants: Combatant[] }>();

/** Lists every released form, and its shadow where that is released. The latest list is reused. */
export function listRaidCombatants(catalog: Catalog, level: number): readonly Combatant[] {
  let list = latestListsByCatalog.get(catalog);
  if (list?.level !== level) {
    list = { level, combatants: createRaidCombatants(catalog, level) };
    latestListsByCatalog.set(catalog, list);
  }
  return list.combatants;
}

/** Lists every released Dynamax and Gigantamax form. */
export function listMaxCombatants(catalog: Catalog, level: number): Combatant[] {
  return catalog.species
    .filter(species => species.isReleased && !species.mega)
    .flatMap(species => [
      ...(species.canDynamax ? [createCatalogCombatant(species, level, 'plain')] : []),
      ...(species.canGigantamax ? [createCatalogCombatant(species, level, 'gigantamax')] : []),
    ]);
}

/** Lists the moves that an ordinary TM teaches. A TM cannot select the type of Hidden Power. */
function listStandardMoves(moves: BattleMove[]): BattleMove[] {
  return moves.filter(move => move.source === 'standard' && move.hiddenPowerType === null);
}

/** Lists the saved moves of `creature`. A move outside `learnset` counts as unknown. */
export function listKnownMoves(learnset: Learnset, creature: Creature): Learnset {
  return {
    fast: learnset.fast.filter(move => move.id === creature.fast && move.hiddenPowerType === null),
    charged: learnset.charged.filter(
      move => move.source !== 'mega' && creature.charged.includes(move.id),
    ),
  };
}

/** Lists the moves to choose from: all for a catalog copy, else the saved or the standard ones. */
export function listUsableMoves(catalog: Catalog, combatant: Combatant): Learnset {
  const learnset = getLearnset(catalog, combatant.species);
  const specialMoves = learnset.charged.filter(move => move.megaLevel === combatant.megaLevel);
  if (!combatant.creature) {
    const excludedSource = combatant.shadow ? 'purified' : 'shadow';
    const charged = learnset.charged.filter(
      move => move.source !== 'mega' && move.source !== excludedSource,
    );
    return { fast: learnset.fast, charged: charged.concat(specialMoves) };
  }
  const known = listKnownMoves(learnset, combatant.creature);
  const charged = known.charged.length > 0 ? known.charged : listStandardMoves(learnset.charged);
  return {
    fast: known.fast.length > 0 ? known.fast : listStandardMoves(learnset.fast),
    charged: charged.concat(specialMoves),
  };
}
