import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { getTextColor, type TextColor } from './Text';

/** A lucide icon, imported as `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

const SQUARE_STROKE = {
  strokeWidth: 2.3,
  strokeLinecap: 'square',
  strokeLinejoin: 'miter',
} as const;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: TextColor;
  /** A theme colour that `color` cannot name, such as that of a creature type. */
  tintColor?: string;
  isBold?: boolean;
  isFilled?: boolean;
  /** Makes the icon an image for screen readers. Without it the icon is decoration. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'primary',
  tintColor,
  isBold,
  isFilled,
  label,
}: IconProps) {
  const theme = useTheme();
  const glyphColor = tintColor ?? getTextColor(theme, color);
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Glyph
        size={size}
        color={glyphColor}
        fill={isFilled ? glyphColor : 'none'}
        strokeWidth={isBold ? 2.3 : 1.8}
        {...(theme.artworkStyle === 'retro' && SQUARE_STROKE)}
      />
    </View>
  );
}
