import type { PaletteOptions } from '@mui/material';
import type { RaThemeOptions } from 'react-admin';

/** The values of LOOK.md. */
const LIGHT_PALETTE = {
  mode: 'light',
  primary: { main: '#1344FF' },
  success: { main: '#166F35' },
  warning: { main: '#A34A08' },
  error: { main: '#C81E1E' },
  background: { default: '#F1F3F5', paper: '#FFFFFF' },
  text: { primary: '#1A1A1A', secondary: '#5B6472' },
  divider: '#E5E7EB',
} satisfies PaletteOptions;

const DARK_PALETTE = {
  mode: 'dark',
  primary: { main: '#93ADFF' },
  success: { main: '#5FD68A' },
  warning: { main: '#FBBF5A' },
  error: { main: '#FF8A8A' },
  background: { default: '#0B0D12', paper: '#171A21' },
  text: { primary: '#F3F4F6', secondary: '#A3ABB8' },
  divider: '#2B303B',
} satisfies PaletteOptions;

function createTheme(palette: typeof LIGHT_PALETTE | typeof DARK_PALETTE): RaThemeOptions {
  const inputDefaults = { variant: 'outlined', size: 'small', fullWidth: true } as const;
  return {
    palette,
    shape: { borderRadius: 12 },
    typography: {
      fontFamily: '"Pretendard JP", system-ui, sans-serif',
      fontWeightMedium: 600,
      h1: { fontSize: 24, fontWeight: 700, lineHeight: 1.3 },
      h2: { fontSize: 17, fontWeight: 700, lineHeight: 1.4 },
      subtitle1: { fontSize: 15, fontWeight: 600, lineHeight: 1.4 },
      body1: { fontSize: 15 },
      body2: { fontSize: 13 },
      button: { fontSize: 14, textTransform: 'none' },
    },
    components: {
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: { root: { minHeight: 40, paddingInline: 16, whiteSpace: 'nowrap' } },
      },
      MuiTextField: { defaultProps: inputDefaults },
      MuiFormControl: { defaultProps: inputDefaults },
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiCard: {
        defaultProps: { variant: 'outlined' },
        styleOverrides: { root: { borderRadius: 16 } },
      },
      // Clear of the toolbar at the bottom of a form.
      MuiSnackbar: { styleOverrides: { root: { marginBottom: 72 } } },
      MuiTableCell: {
        styleOverrides: {
          root: { borderColor: palette.divider, fontSize: 14 },
          head: { color: palette.text.secondary, fontSize: 13 },
        },
      },
      MuiToggleButton: { styleOverrides: { root: { paddingInline: 16 } } },
      MuiTypography: { defaultProps: { variantMapping: { subtitle1: 'p' } } },
    },
  };
}

export const lightTheme = createTheme(LIGHT_PALETTE);
export const darkTheme = createTheme(DARK_PALETTE);
