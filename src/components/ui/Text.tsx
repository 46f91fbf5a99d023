import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  createStyles,
  type TextVariant,
  textVariants,
  type Theme,
  type ToneName,
  useTheme,
} from '../../theme';

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextColor = ToneName | 'primary' | 'secondary' | 'disabled' | 'onHero';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for numbers that change or line up in a column. */
  isTabular?: boolean;
}

export function getTextColor({ colors, tones }: Theme, color: TextColor): string {
  switch (color) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'disabled':
      return colors.disabledText;
    case 'onHero':
      return colors.onHero;
    default:
      return tones[color].strong;
  }
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      // UILabel's strategy, which avoids a single word on the last line. The default is `none`.
      lineBreakStrategyIOS="standard"
      {...props}
      style={[
        styles[variant],
        { color: getTextColor(theme, color), textAlign: align },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(theme => {
  const entries = Object.entries(textVariants).map(([variant, { weight, ...size }]) => [
    variant,
    { ...size, fontFamily: theme.fonts[weight], includeFontPadding: false },
  ]);
  return Object.fromEntries(entries) as Record<TextVariant, TextStyle>;
});
