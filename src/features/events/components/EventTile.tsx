import type { GameEvent } from '../../../../domain/src';
import { CreatureTile } from '../../../components/creature';
import { IconTile } from '../../../components/ui';
import { useEventTone } from '../hooks/useEventTone';
import { EVENT_TYPE_STYLES } from '../utils/eventTypeStyles';

export function EventTile({ event, size }: { event: GameEvent; size: number }) {
  const tone = useEventTone(event);
  const [featured] = event.featured;
  return featured ? (
    <CreatureTile species={featured} size={size} />
  ) : (
    <IconTile icon={EVENT_TYPE_STYLES[event.type].icon} tone={tone} size={size} />
  );
}
