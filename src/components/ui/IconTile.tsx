import { StyleSheet, View } from 'react-native';
import { type Tone, useTheme } from '../../theme';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  /** Defaults to the accent tone. */
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 40 }: IconTileProps) {
  const theme = useTheme();
  const { strong, tint } = tone ?? theme.tones.accent;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: theme.radius.control, backgroundColor: tint },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} tintColor={strong} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
