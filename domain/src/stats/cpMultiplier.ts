export const MIN_LEVEL = 1;
export const MAX_POWER_UP_LEVEL = 50;
/** The highest level with a multiplier. Best Buddy and Super Max bonuses stay below it. */
export const MAX_EFFECTIVE_LEVEL = 55;

// prettier-ignore
const WHOLE_LEVEL_MULTIPLIERS = [
  0.094, 0.16639787, 0.21573247, 0.25572005, 0.29024988, 0.3210876, 0.34921268, 0.3752356,
  0.39956728, 0.4225, 0.44310755, 0.4627984, 0.48168495, 0.49985844, 0.51739395, 0.5343543,
  0.5507927, 0.5667545, 0.5822789, 0.5974, 0.6121573, 0.6265671, 0.64065295, 0.65443563,
  0.667934, 0.6811649, 0.69414365, 0.7068842, 0.7193991, 0.7317, 0.7377695, 0.74378943,
  0.74976104, 0.7556855, 0.76156384, 0.76739717, 0.7731865, 0.77893275, 0.784637, 0.7903,
  0.7953, 0.8003, 0.8053, 0.8103, 0.8153, 0.8203, 0.8253, 0.8303, 0.8353, 0.8403,
  0.8453, 0.8503, 0.8553, 0.8603, 0.8653,
].map(Math.fround); // The game stores float32 values, and the rounding changes some CP results.

/** The multiplier of each level from 1 to 55 in steps of 0.5, at index `(level - 1) * 2`. */
export const CP_MULTIPLIERS: readonly number[] = WHOLE_LEVEL_MULTIPLIERS.flatMap(
  (multiplier, index) => {
    const next = WHOLE_LEVEL_MULTIPLIERS[index + 1];
    return next === undefined
      ? [multiplier]
      : [multiplier, Math.sqrt((multiplier * multiplier + next * next) / 2)];
  },
);

export function getCpMultiplier(level: number): number {
  const multiplier = CP_MULTIPLIERS[(level - MIN_LEVEL) * 2];
  if (multiplier === undefined) {
    throw new RangeError(
      `level must be ${MIN_LEVEL} to ${MAX_EFFECTIVE_LEVEL} in steps of 0.5, received ${level}`,
    );
  }
  return multiplier;
}
