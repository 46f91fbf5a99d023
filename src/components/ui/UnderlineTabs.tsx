import { View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { Option } from './OptionList';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function UnderlineTabs<Value extends string | number>({
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant="item"
              color={isSelected ? 'accent' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, borderWidth }) => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: spacing.xs,
    borderBottomWidth: 2 * borderWidth,
    borderColor: colors.section,
  },
  selected: { borderColor: tones.accent.strong },
}));
