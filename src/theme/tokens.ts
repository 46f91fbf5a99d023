import type { StatusBarStyle } from 'react-native';
import type { ArtworkStyle, CreatureType } from '../../domain/src';

export const spacing = {
  none: 0,
  xs: 4,
  s: 8,
  section: 10,
  m: 12,
  l: 16,
  xl: 24,
  xxl: 32,
} as const;
export const MIN_TOUCH_SIZE = 44;
export const MOTION_DURATION_MS = 200;
export const WIDE_LAYOUT_MIN_WIDTH = 720;
/** Text in bars of a fixed width, such as tab labels, grows no further than this factor. */
export const MAX_BAR_FONT_SCALE = 1.2;

export const textVariants = {
  display: { fontSize: 34, lineHeight: 40, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  figure: { fontSize: 19, lineHeight: 24, weight: 'bold' },
  section: { fontSize: 17, lineHeight: 22, weight: 'bold' },
  item: { fontSize: 15, lineHeight: 20, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 13, lineHeight: 18, weight: 'semibold' },
  secondary: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  badge: { fontSize: 11, lineHeight: 15, weight: 'semibold' },
} as const;

export type TextVariant = keyof typeof textVariants;
type FontWeight = (typeof textVariants)[TextVariant]['weight'];
export type ToneName = 'accent' | 'success' | 'warning' | 'danger' | 'shadow' | 'neutral';

/** `strong` is readable on `tint` and on the section colour. */
export interface Tone {
  strong: string;
  tint: string;
}

export interface GradientTone extends Tone {
  gradient: readonly [string, string];
}

export interface Theme {
  statusBarStyle: StatusBarStyle;
  /** `retro` draws artwork in pixels and icons with square ends, and replaces blends with patterns. */
  artworkStyle: ArtworkStyle;
  colors: {
    page: string;
    section: string;
    inset: string;
    border: string;
    /** The empty part of a bar or ring, and the blocks of a skeleton. */
    track: string;
    /** The track of a switch that is off, and a disabled icon. */
    outline: string;
    text: string;
    textSecondary: string;
    /** The background of a primary button or a selected chip. */
    accentFill: string;
    onAccentFill: string;
    disabledFill: string;
    disabledText: string;
    /** Text and icons on a gradient. */
    onHero: string;
    heroPill: string;
    heroLiveDot: string;
    toast: string;
    onToast: string;
    backdrop: string;
  };
  tones: Record<ToneName, Tone>;
  accentGradient: readonly [string, string];
  types: Record<CreatureType, GradientTone>;
  fonts: Record<FontWeight, string>;
  radius: { badge: number; control: number; card: number; hero: number; round: number };
  borderWidth: number;
  /** Above 0 in a theme that has too few colours to identify a button by its fill. */
  buttonBorderWidth: number;
  /** The `boxShadow` of floating things: the floating button, sheets and toasts. */
  floatingShadow: string;
}
