import type { Species } from '../catalog/types.ts';
import { CREATURE_STATUSES, type Creature, type CreatureStatus } from './creature.ts';
import { getStatusMoveId } from './creatureMoves.ts';

type StatusValues = Pick<Creature, 'status' | 'charged'>;

const EXCLUDED_STATUS: Partial<Record<CreatureStatus, CreatureStatus>> = {
  shadow: 'purified',
  purified: 'shadow',
};

/**
 * Returns the changes that switch `status` on or off. Shadow and purified replace each other, and
 * a status that ends takes its exclusive charged move with it.
 */
export function setCreatureStatus(
  values: StatusValues,
  species: Species | undefined,
  status: CreatureStatus,
  isEnabled: boolean,
): StatusValues {
  const removedStatus = isEnabled ? EXCLUDED_STATUS[status] : status;
  const removedMoveId =
    removedStatus === 'shadow' || removedStatus === 'purified'
      ? getStatusMoveId(species, removedStatus)
      : undefined;
  return {
    status: CREATURE_STATUSES.filter(
      candidate =>
        candidate !== removedStatus && (candidate === status || values.status.includes(candidate)),
    ),
    charged: values.charged.filter(moveId => moveId !== removedMoveId),
  };
}
