import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import type { TextColor } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  color?: TextColor;
  size?: number;
  isDisabled?: boolean;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled,
  isFilled,
}: IconButtonProps) {
  const { outline } = useTheme().colors;
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon
        icon={icon}
        size={size}
        color={color}
        tintColor={isDisabled ? outline : undefined}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
