import { StyleSheet, View } from 'react-native';
import type { GameEvent } from '../../../../domain/src';
import { CreatureArtwork } from '../../../components/creature';
import { Icon } from '../../../components/ui';
import { EVENT_TYPE_STYLES } from '../utils/eventTypeStyles';

/** The picture on an event's hero: its first featured creature, or the icon of its type. */
export function EventArtwork({ event, size }: { event: GameEvent; size: number }) {
  const [featured] = event.featured;
  return featured ? (
    <CreatureArtwork species={featured} size={size} isOnHero />
  ) : (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Icon icon={EVENT_TYPE_STYLES[event.type].icon} size={size / 2} color="onHero" />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
