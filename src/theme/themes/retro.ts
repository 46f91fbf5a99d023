import { CREATURE_TYPES, RETRO_SHADES } from '../../../domain/src';
import type { GradientTone, Theme } from '../tokens';

const [DARKEST, DARK, LIGHT, LIGHTEST] = RETRO_SHADES;
const PIXEL_FONT = 'DotGothic16-Regular';
const TONE: GradientTone = { strong: DARKEST, tint: LIGHT, gradient: [DARKEST, DARK] };

export const retroTheme: Theme = {
  statusBarStyle: 'dark-content',
  artworkStyle: 'retro',
  colors: {
    page: LIGHT,
    section: LIGHTEST,
    inset: LIGHT,
    border: DARK,
    track: LIGHT,
    outline: LIGHT,
    text: DARKEST,
    textSecondary: DARK,
    accentFill: DARKEST,
    onAccentFill: LIGHTEST,
    disabledFill: LIGHTEST,
    disabledText: DARK,
    onHero: LIGHTEST,
    heroPill: DARKEST,
    heroLiveDot: LIGHTEST,
    toast: DARKEST,
    onToast: LIGHTEST,
    backdrop: DARKEST,
  },
  tones: { accent: TONE, success: TONE, warning: TONE, danger: TONE, shadow: TONE, neutral: TONE },
  accentGradient: TONE.gradient,
  types: Object.fromEntries(CREATURE_TYPES.map(type => [type, TONE])) as Theme['types'],
  fonts: { regular: PIXEL_FONT, semibold: PIXEL_FONT, bold: PIXEL_FONT },
  radius: { badge: 0, control: 0, card: 0, hero: 0, round: 0 },
  borderWidth: 2,
  buttonBorderWidth: 2,
  floatingShadow: `4px 4px 0 ${DARK}`,
};
