import type { RaidTier } from '../../../../domain/src/index.ts';

export const TIER_LABELS: Record<RaidTier, string> = {
  '1': 'One-star raid',
  '3': 'Three-star raid',
  '5': 'Five-star raid',
  mega: 'Mega raid',
  mega_legendary: 'Legendary Mega raid',
  super_mega: 'Super Mega raid',
  primal: 'Primal raid',
  max_1: 'One-star Max Battle',
  max_2: 'Two-star Max Battle',
  max_3: 'Three-star Max Battle',
  max_4: 'Four-star Max Battle',
  max: 'Five-star Max Battle',
  gigantamax: 'Gigantamax Battle',
};
