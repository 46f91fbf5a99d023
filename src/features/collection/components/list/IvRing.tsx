import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../../components/ui';
import { MAX_BAR_FONT_SCALE, useTheme } from '../../../../theme';

const SIZE = 42;
const STROKE_WIDTH = 3;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function IvRing({ percent }: { percent: number }) {
  const { t } = useTranslation('collection');
  const { colors, tones } = useTheme();
  return (
    <View role="img" aria-label={t('ivPercent', { percent })} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arcs}>
        <Circle {...CIRCLE} stroke={colors.track} />
        <Circle
          {...CIRCLE}
          stroke={percent === 100 ? tones.danger.strong : colors.accentFill}
          strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
        />
      </Svg>
      <Text variant="label" isTabular aria-hidden maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {Math.round(percent)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
