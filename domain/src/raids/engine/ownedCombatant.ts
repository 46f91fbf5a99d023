import type { Catalog } from '../../catalog/createCatalog.ts';
import type { Species } from '../../catalog/types.ts';
import type { Creature } from '../../collection/creature.ts';
import { getKnownIvs } from '../../collection/creatureValues.ts';
import { SUPER_MAX_MEGA_LEVEL } from '../../stats/boostedStats.ts';
import { calculateCp, type Ivs } from '../../stats/combatStats.ts';
import { MAX_POWER_UP_LEVEL, MIN_LEVEL } from '../../stats/cpMultiplier.ts';
import { BEST_BUDDY_LEVEL_BONUS, LEVEL_STEP, MAX_BUDDY_LEVEL } from '../../stats/findLevels.ts';
import { createCombatant, listKnownMoves, type Combatant } from './combatant.ts';
import { getLearnset } from './learnset.ts';

const ASSUMED_IV = 10;
const ASSUMED_LEVEL = 20;

export type OwnedCombatant = Combatant<Creature>;
export type AssumedField = 'level' | 'ivs' | 'fast' | 'charged';

function getAssumedIvs({ ivAtk, ivDef, ivSta }: Creature): Ivs {
  return { ivAtk: ivAtk ?? ASSUMED_IV, ivDef: ivDef ?? ASSUMED_IV, ivSta: ivSta ?? ASSUMED_IV };
}

/** Returns the saved level, or else the lowest level that reaches the saved CP. */
export function estimateLevel(catalog: Catalog, creature: Creature): number {
  const species = creature.level === null && catalog.findSpecies(creature);
  if (!species || creature.cp === null) {
    return creature.level ?? ASSUMED_LEVEL;
  }
  const ivs = getAssumedIvs(creature);
  let low = MIN_LEVEL;
  let high = MAX_POWER_UP_LEVEL;
  while (low < high) {
    const middle = Math.floor((low + high) / 2 / LEVEL_STEP) * LEVEL_STEP;
    if (calculateCp(species, ivs, middle) < creature.cp) {
      low = middle + LEVEL_STEP;
    } else {
      high = middle;
    }
  }
  return low;
}

/** `species` is the form that battles: that of `creature`, or one of its Megas. */
export function createOwnedCombatant(
  catalog: Catalog,
  creature: Creature,
  species: Species,
  megaLevel = 0,
  baseLevel = estimateLevel(catalog, creature),
): OwnedCombatant {
  const buddyBonus = creature.isBuddy ? BEST_BUDDY_LEVEL_BONUS : 0;
  const superMaxBonus = megaLevel === SUPER_MAX_MEGA_LEVEL ? species.mega?.superMaxLevelBonus : 0;
  const level = Math.min(baseLevel + buddyBonus, MAX_BUDDY_LEVEL) + (superMaxBonus ?? 0);
  return createCombatant(species, getAssumedIvs(creature), level, {
    shadow: creature.status.includes('shadow'),
    gigantamax: species.canGigantamax && creature.status.includes('gigantamax'),
    megaLevel,
    creature,
  });
}

/** Skips creatures whose species is newer than `catalog`. */
export function listOwnedCombatants(
  catalog: Catalog,
  creatures: readonly Creature[],
): OwnedCombatant[] {
  const combatants: OwnedCombatant[] = [];
  creatures.forEach(creature => {
    const species = catalog.findSpecies(creature);
    if (species) {
      combatants.push(createOwnedCombatant(catalog, creature, species));
    }
  });
  return combatants;
}

/** Lists the Mega forms that the player has evolved: those with a Mega Level or a screenshot. */
export function listOwnedMegaCombatants(
  catalog: Catalog,
  creatures: readonly Creature[],
): OwnedCombatant[] {
  return creatures
    .filter(creature => creature.megaForms.length > 0 && !creature.status.includes('shadow'))
    .flatMap(creature =>
      creature.megaForms.flatMap(({ kind, megaLevel, screenshotUri }) => {
        const species = catalog
          .listForms(creature.speciesId)
          .find(({ mega }) => mega?.kind === kind && mega.baseForm === creature.form);
        return species && (megaLevel > 0 || screenshotUri !== null)
          ? [createOwnedCombatant(catalog, creature, species, Math.max(1, megaLevel))]
          : [];
      }),
    );
}

/** Crowned Zacian and the like enter Max Battles without carrying a Dynamax tag. */
export function hasInnateMaxMove(species: Species): boolean {
  return species.maxMoveType !== undefined && species.canDynamax && !species.canGigantamax;
}

export function listOwnedMaxCombatants(
  catalog: Catalog,
  creatures: readonly Creature[],
): OwnedCombatant[] {
  const innateIds = new Set(catalog.species.filter(hasInnateMaxMove).map(({ id }) => id));
  const hasMaxTag = ({ status }: Creature) =>
    status.includes('dynamax') || status.includes('gigantamax');
  const candidates = creatures.filter(
    creature => hasMaxTag(creature) || innateIds.has(creature.speciesId),
  );
  return listOwnedCombatants(catalog, candidates).filter(
    ({ creature, species }) => hasMaxTag(creature) || hasInnateMaxMove(species),
  );
}

export function listAssumedFields(
  catalog: Catalog,
  { creature, species }: OwnedCombatant,
): AssumedField[] {
  const knownMoves = listKnownMoves(getLearnset(catalog, species), creature);
  const isAssumed: Record<AssumedField, boolean> = {
    level: creature.level === null,
    ivs: getKnownIvs(creature) === null,
    fast: knownMoves.fast.length === 0,
    charged: knownMoves.charged.length === 0,
  };
  return (['level', 'ivs', 'fast', 'charged'] as const).filter(field => isAssumed[field]);
}
