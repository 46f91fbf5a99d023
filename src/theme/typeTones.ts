import { CREATURE_TYPES, type CreatureType } from '../../domain/src';
import { mixColors } from './colorMath';
import type { GradientTone } from './tokens';

/** A deep colour that carries white text, and a vivid one for tints and for dark themes. */
const TYPE_COLORS: Record<CreatureType, [deep: string, vivid: string]> = {
  normal: ['#5B6472', '#A3ABB8'],
  fighting: ['#B4232F', '#F76B6B'],
  flying: ['#3D5FA8', '#82A9F5'],
  poison: ['#8436A8', '#C57BE8'],
  ground: ['#8F5317', '#E3A35A'],
  rock: ['#74602A', '#CBB46A'],
  bug: ['#52700D', '#A6CC3A'],
  ghost: ['#5A44A0', '#A08CE8'],
  steel: ['#3F6673', '#85B3C2'],
  fire: ['#B83D0B', '#FF9147'],
  water: ['#1560CE', '#5AA2FF'],
  grass: ['#227533', '#68C95F'],
  electric: ['#826200', '#FAD02C'],
  psychic: ['#BA2259', '#FF77A3'],
  ice: ['#0A6E80', '#56CFE1'],
  dragon: ['#4A3FC9', '#8F86FF'],
  dark: ['#4A4257', '#A398B5'],
  fairy: ['#AD2B80', '#F78AD0'],
};

const WHITE = '#FFFFFF';
const BLACK = '#000000';

export function createTypeTones(
  scheme: 'light' | 'dark',
  sectionColor: string,
): Record<CreatureType, GradientTone> {
  const entries = CREATURE_TYPES.map((type): [CreatureType, GradientTone] => {
    const [deep, vivid] = TYPE_COLORS[type];
    return [
      type,
      {
        strong: scheme === 'light' ? deep : mixColors(vivid, WHITE, 0.85),
        tint: mixColors(vivid, sectionColor, 0.18),
        gradient: [
          mixColors(deep, BLACK, 0.6),
          mixColors(deep, vivid, scheme === 'light' ? 0.9 : 1),
        ],
      },
    ];
  });
  return Object.fromEntries(entries) as Record<CreatureType, GradientTone>;
}
