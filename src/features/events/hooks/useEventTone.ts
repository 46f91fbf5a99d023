import type { GameEvent } from '../../../../domain/src';
import { usePrimaryType } from '../../../components/creature';
import { type GradientTone, useTheme } from '../../../theme';
import { EVENT_TYPE_STYLES } from '../utils/eventTypeStyles';

/** An event takes the colours of its first featured creature, or else those of its type. */
export function useEventTone(event: GameEvent): GradientTone {
  const [featured] = event.featured;
  const featuredType = usePrimaryType(featured);
  return useTheme().types[featured ? featuredType : EVENT_TYPE_STYLES[event.type].colorType];
}
