import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SpeciesReference } from '../../../domain/src';
import { useTheme } from '../../theme';
import { Icon } from '../ui';
import { CreatureArtwork } from './CreatureArtwork';
import { usePrimaryType } from './usePrimaryType';

interface CreatureTileProps {
  species: SpeciesReference;
  size?: number;
  /** Takes the width of the parent, as in a card. */
  isFullWidth?: boolean;
  canBeShiny?: boolean;
}

export function CreatureTile({ species, size = 56, isFullWidth, canBeShiny }: CreatureTileProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const backgroundColor = theme.types[usePrimaryType(species)].tint;
  return (
    <View
      style={[
        styles.tile,
        !isFullWidth && { width: size },
        { height: size, borderRadius: theme.radius.control, backgroundColor },
      ]}
    >
      <CreatureArtwork species={species} size={Math.round(size * 0.82)} />
      {canBeShiny && (
        <View style={styles.shinyMark}>
          <Icon
            icon={Sparkles}
            size={size > 64 ? 16 : 12}
            color="warning"
            label={t('canBeShiny')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  shinyMark: { position: 'absolute', top: '6%', right: '5%' },
});
