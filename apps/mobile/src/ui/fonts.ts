import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { configureFonts } from 'react-native-paper';

/** Each weight is a family of its own: choose one of these, and never set `fontWeight`. */
export const FONT = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  condensed: 'BarlowCondensed-SemiBold',
} as const;

export const FONT_FILES = {
  [FONT.regular]: Barlow_400Regular,
  [FONT.medium]: Barlow_500Medium,
  [FONT.semiBold]: Barlow_600SemiBold,
  [FONT.condensed]: BarlowCondensed_600SemiBold,
};

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  fontWeight: '400';
}

function type(fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0): TypeStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: '400' };
}

export const fonts = configureFonts({
  config: {
    default: type(FONT.regular, 16, 22),
    displayLarge: type(FONT.condensed, 56, 58),
    displayMedium: type(FONT.condensed, 44, 46),
    displaySmall: type(FONT.condensed, 36, 40),
    headlineLarge: type(FONT.condensed, 32, 36),
    headlineMedium: type(FONT.condensed, 28, 32),
    headlineSmall: type(FONT.condensed, 24, 28),
    titleLarge: type(FONT.semiBold, 20, 26),
    titleMedium: type(FONT.semiBold, 17, 22),
    titleSmall: type(FONT.semiBold, 15, 20),
    labelLarge: type(FONT.semiBold, 16, 20),
    labelMedium: type(FONT.semiBold, 14, 18),
    labelSmall: type(FONT.semiBold, 12, 16, 0.8),
    bodyLarge: type(FONT.regular, 16, 22),
    bodyMedium: type(FONT.regular, 15, 20),
    bodySmall: type(FONT.regular, 14, 18),
  },
});
