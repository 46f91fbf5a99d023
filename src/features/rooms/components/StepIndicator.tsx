import { View } from 'react-native';
import { Column, Row, Text } from '../../../components/ui';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../theme';

interface StepIndicatorProps {
  labels: string[];
  currentIndex: number;
}

export function StepIndicator({ labels, currentIndex }: StepIndicatorProps) {
  const styles = useStyles();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={labels[currentIndex]}
      aria-valuemin={1}
      aria-valuemax={labels.length}
      aria-valuenow={currentIndex + 1}
      gap="xs"
      align="flex-start"
    >
      {labels.map((label, index) => (
        <Column key={label} fill gap="xs">
          <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
          <Text
            variant={index === currentIndex ? 'label' : 'secondary'}
            color={index === currentIndex ? 'accent' : 'secondary'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  bar: { height: 4, borderRadius: radius.round, backgroundColor: colors.track },
  reachedBar: { backgroundColor: colors.accentFill },
}));
