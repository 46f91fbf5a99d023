import { CREATURE_TYPES, WEATHERS, type CreatureType, type Weather } from './types.ts';

export interface TypeMultiplier {
  type: CreatureType;
  multiplier: number;
}

type Matchups = Record<'superEffective' | 'resisted' | 'doublyResisted', readonly CreatureType[]>;

const MATCHUPS_BY_ATTACK_TYPE: Record<CreatureType, Matchups> = {
  normal: { superEffective: [], resisted: ['rock', 'steel'], doublyResisted: ['ghost'] },
  fighting: {
    superEffective: ['normal', 'rock', 'steel', 'ice', 'dark'],
    resisted: ['flying', 'poison', 'bug', 'psychic', 'fairy'],
    doublyResisted: ['ghost'],
  },
  flying: {
    superEffective: ['fighting', 'bug', 'grass'],
    resisted: ['rock', 'steel', 'electric'],
    doublyResisted: [],
  },
  poison: {
    superEffective: ['grass', 'fairy'],
    resisted: ['poison', 'ground', 'rock', 'ghost'],
    doublyResisted: ['steel'],
  },
  ground: {
    superEffective: ['poison', 'rock', 'steel', 'fire', 'electric'],
    resisted: ['bug', 'grass'],
    doublyResisted: ['flying'],
  },
  rock: {
    superEffective: ['flying', 'bug', 'fire', 'ice'],
    resisted: ['fighting', 'ground', 'steel'],
    doublyResisted: [],
  },
  bug: {
    superEffective: ['grass', 'psychic', 'dark'],
    resisted: ['fighting', 'flying', 'poison', 'ghost', 'steel', 'fire', 'fairy'],
    doublyResisted: [],
  },
  ghost: { superEffective: ['ghost', 'psychic'], resisted: ['dark'], doublyResisted: ['normal'] },
  steel: {
    superEffective: ['rock', 'ice', 'fairy'],
    resisted: ['steel', 'fire', 'water', 'electric'],
    doublyResisted: [],
  },
  fire: {
    superEffective: ['bug', 'steel', 'grass', 'ice'],
    resisted: ['rock', 'fire', 'water', 'dragon'],
    doublyResisted: [],
  },
  water: {
    superEffective: ['ground', 'rock', 'fire'],
    resisted: ['water', 'grass', 'dragon'],
    doublyResisted: [],
  },
  grass: {
    superEffective: ['ground', 'rock', 'water'],
    resisted: ['flying', 'poison', 'bug', 'steel', 'fire', 'grass', 'dragon'],
    doublyResisted: [],
  },
  electric: {
    superEffective: ['flying', 'water'],
    resisted: ['grass', 'electric', 'dragon'],
    doublyResisted: ['ground'],
  },
  psychic: {
    superEffective: ['fighting', 'poison'],
    resisted: ['steel', 'psychic'],
    doublyResisted: ['dark'],
  },
  ice: {
    superEffective: ['flying', 'ground', 'grass', 'dragon'],
    resisted: ['steel', 'fire', 'water', 'ice'],
    doublyResisted: [],
  },
  dragon: { superEffective: ['dragon'], resisted: ['steel'], doublyResisted: ['fairy'] },
  dark: {
    superEffective: ['ghost', 'psychic'],
    resisted: ['fighting', 'dark', 'fairy'],
    doublyResisted: [],
  },
  fairy: {
    superEffective: ['fighting', 'dragon', 'dark'],
    resisted: ['poison', 'steel', 'fire'],
    doublyResisted: [],
  },
};

const MULTIPLIER_PER_STEP = 1.6;

export const WEATHER_BOOSTED_TYPES: Record<Weather, readonly CreatureType[]> = {
  clear: ['grass', 'ground', 'fire'],
  rainy: ['water', 'electric', 'bug'],
  partly_cloudy: ['normal', 'rock'],
  cloudy: ['fairy', 'fighting', 'poison'],
  windy: ['dragon', 'flying', 'psychic'],
  snow: ['ice', 'steel'],
  fog: ['dark', 'ghost'],
};

function countSteps(matchups: Matchups, defenderType: CreatureType): number {
  if (matchups.superEffective.includes(defenderType)) {
    return 1;
  }
  if (matchups.resisted.includes(defenderType)) {
    return -1;
  }
  return matchups.doublyResisted.includes(defenderType) ? -2 : 0;
}

/** Returns the damage multiplier, from 0.244140625 to 2.56. The game has no immunity. */
export function getEffectiveness(
  attackType: CreatureType,
  defenderTypes: readonly CreatureType[],
): number {
  const matchups = MATCHUPS_BY_ATTACK_TYPE[attackType];
  const stepCount = defenderTypes.reduce((sum, type) => sum + countSteps(matchups, type), 0);
  // Rounding removes the floating-point error, so that 1.6 squared equals 2.56.
  return Math.round(MULTIPLIER_PER_STEP ** stepCount * 1e12) / 1e12;
}

function listMultipliers(defenderTypes: readonly CreatureType[]): TypeMultiplier[] {
  return CREATURE_TYPES.map(type => ({ type, multiplier: getEffectiveness(type, defenderTypes) }));
}

/** Returns the attack types with a multiplier above 1, highest first. */
export function listWeaknesses(types: readonly CreatureType[]): TypeMultiplier[] {
  return listMultipliers(types)
    .filter(({ multiplier }) => multiplier > 1)
    .sort((left, right) => right.multiplier - left.multiplier);
}

/** Returns the attack types with a multiplier below 1, lowest first. */
export function listResistances(types: readonly CreatureType[]): TypeMultiplier[] {
  return listMultipliers(types)
    .filter(({ multiplier }) => multiplier < 1)
    .sort((left, right) => left.multiplier - right.multiplier);
}

/** Returns the weathers that boost at least one of `types`. */
export function listBoostingWeathers(types: readonly CreatureType[]): Weather[] {
  return WEATHERS.filter(weather =>
    WEATHER_BOOSTED_TYPES[weather].some(type => types.includes(type)),
  );
}
