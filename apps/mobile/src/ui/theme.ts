import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';
import { fonts } from './fonts';
import { RADIUS } from './layout';

const NIGHT = {
  background: '#0B0E11',
  surface: '#151A1F',
  surfaceVariant: '#222931',
  onSurface: '#F2EFE8',
  onSurfaceVariant: '#A7B0B9',
  primary: '#FF8A3D',
  onPrimary: '#0B0E11',
  secondary: '#4FD8EB',
  tertiary: '#FFD84D',
  error: '#FF7A85',
  outline: '#8F99A3',
  outlineVariant: '#2E3740',
};

const DAY: typeof NIGHT = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceVariant: '#E9E6DE',
  onSurface: '#12161A',
  onSurfaceVariant: '#4D565F',
  primary: '#A83E00',
  onPrimary: '#FFFFFF',
  secondary: '#006675',
  tertiary: '#755A00',
  error: '#B3202F',
  outline: '#59626B',
  outlineVariant: '#D6D2C8',
};

export type Colors = MD3Theme['colors'];
export type ColorRole = Exclude<keyof Colors, 'elevation'>;

/** Sets every role, since any left out would be Paper's purple. */
function toPaperTheme(base: MD3Theme, own: typeof NIGHT, inverse: typeof NIGHT): MD3Theme {
  const { surface, surfaceVariant, onSurface, onPrimary } = own;
  const colors: Colors = {
    ...own,
    onBackground: onSurface,
    onSecondary: onPrimary,
    onTertiary: onPrimary,
    onError: onPrimary,
    primaryContainer: surfaceVariant,
    secondaryContainer: surfaceVariant,
    tertiaryContainer: surfaceVariant,
    errorContainer: surfaceVariant,
    onPrimaryContainer: own.primary,
    onSecondaryContainer: onSurface,
    onTertiaryContainer: own.tertiary,
    onErrorContainer: own.error,
    surfaceDisabled: surfaceVariant,
    onSurfaceDisabled: own.outline,
    inverseSurface: inverse.surfaceVariant,
    inverseOnSurface: inverse.onSurface,
    inversePrimary: inverse.primary,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
  return { ...base, colors, fonts, roundness: RADIUS / 4 };
}

export const darkTheme = toPaperTheme(MD3DarkTheme, NIGHT, DAY);
export const lightTheme = toPaperTheme(MD3LightTheme, DAY, NIGHT);

export function usePreferredTheme(): MD3Theme {
  return useColorScheme() === 'light' ? lightTheme : darkTheme;
}

export function toNavigationTheme({ dark, colors }: MD3Theme): NavigationTheme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.primary,
    },
  };
}

export function useColors(): Colors {
  return useTheme().colors;
}

export function useIsDark(): boolean {
  return useTheme().dark;
}
