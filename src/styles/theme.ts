import { Platform } from 'react-native';
import { configureFonts, DefaultTheme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  field: 8,
  row: 12,
  card: 16,
  sheet: 20,
  panel: 24,
  balanceCard: 28,
  profilePanel: 40,
  pill: 999,
};

export const sizes = { touchTarget: 44, control: 50, tabBar: 72 };

export const fontFamilies = {
  regular: 'K2D_400Regular',
  semiBold: 'K2D_600SemiBold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

/** Returns the six-digit `hexColor` at 12.5% opacity. */
export function getTint(hexColor: string): string {
  return `${hexColor}20`;
}

const lightPalette = {
  background: '#F0F0F0',
  surface: '#FFFFFF',
  outline: '#E0E0E0',
  disabled: '#E4E4E4',
  text: '#000000',
  textSecondary: '#666666',
  primary: '#0C61E7',
  onPrimary: '#FFFFFF',
  gradientStart: '#5A9FFF',
  gradientEnd: '#4287F5',
  success: '#357937',
  warning: '#9B5C00',
  error: '#CE190B',
};

type Palette = typeof lightPalette;

const darkPalette: Palette = {
  background: '#1A1A1A',
  surface: '#232323',
  outline: '#38383A',
  disabled: '#333335',
  text: '#FFFFFF',
  textSecondary: '#A2A2A6',
  primary: '#FF6800',
  onPrimary: '#1A1A1A',
  gradientStart: '#FF8C00',
  gradientEnd: '#FF6800',
  success: '#4CAF50',
  warning: '#FF9800',
  error: '#F66B61',
};

// Each weight is its own font family. Any fontWeight but 400 would embolden it twice.
const baseFont = {
  fontFamily: fontFamilies.regular,
  fontWeight: '400',
  letterSpacing: 0,
} as const;

function createFont(fontFamily: string, fontSize: number, lineHeight: number) {
  return { ...baseFont, fontFamily, fontSize, lineHeight };
}

const fonts = {
  ...configureFonts({ config: baseFont }),
  displaySmall: createFont(fontFamilies.semiBold, 32, 42),
  headlineMedium: createFont(fontFamilies.semiBold, 24, 32),
  headlineSmall: createFont(fontFamilies.semiBold, 22, 30),
  titleLarge: createFont(fontFamilies.semiBold, 20, 26),
  titleMedium: createFont(fontFamilies.semiBold, 16, 22),
  titleSmall: createFont(fontFamilies.semiBold, 15, 21),
  bodyLarge: createFont(fontFamilies.regular, 16, 22),
  bodyMedium: createFont(fontFamilies.regular, 15, 21),
  bodySmall: createFont(fontFamilies.regular, 13, 18),
  labelLarge: createFont(fontFamilies.semiBold, 14, 20),
  labelMedium: createFont(fontFamilies.semiBold, 13, 18),
  labelSmall: createFont(fontFamilies.semiBold, 11, 16),
};

function createTheme(palette: Palette, { isDark }: { isDark: boolean }) {
  const { background, surface, text, primary, onPrimary } = palette;
  return {
    // Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles all of Paper.
    ...DefaultTheme,
    dark: isDark,
    fonts,
    shadows: {
      card: `0 4px 12px rgba(0, 0, 0, ${isDark ? 0.25 : 0.06})`,
      raised: `0 3px 8px rgba(0, 0, 0, ${isDark ? 0.4 : 0.14})`,
      floating: `0 6px 20px rgba(0, 0, 0, ${isDark ? 0.5 : 0.18})`,
    },
    colors: {
      ...DefaultTheme.colors,
      ...palette,
      onGradient: '#FFFFFF',
      // Scanners need dark modules on a light background in both color schemes.
      qrForeground: '#000000',
      qrBackground: '#FFFFFF',
      backdrop: 'rgba(0, 0, 0, 0.5)',
      primaryContainer: getTint(primary),
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: getTint(primary),
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: getTint(primary),
      onTertiaryContainer: primary,
      onError: onPrimary,
      errorContainer: getTint(palette.error),
      onErrorContainer: palette.error,
      onBackground: text,
      onSurface: text,
      surfaceVariant: background,
      onSurfaceVariant: palette.textSecondary,
      surfaceDisabled: palette.disabled,
      onSurfaceDisabled: palette.textSecondary,
      outlineVariant: palette.outline,
      inverseSurface: text,
      inverseOnSurface: surface,
      inversePrimary: primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(lightPalette, { isDark: false });
export const darkTheme = createTheme(darkPalette, { isDark: true });

export type AppTheme = typeof lightTheme;

export type Appearance = 'system' | 'light' | 'dark';

/** The theme colors that text and icons can take. */
export type Tone =
  | 'text'
  | 'textSecondary'
  | 'primary'
  | 'onPrimary'
  | 'onGradient'
  | 'success'
  | 'warning'
  | 'error';
