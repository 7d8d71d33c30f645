import {DefaultTheme, type Theme} from '@react-navigation/native';
import {configureFonts, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {colors, fonts} from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: {fontFamily: fonts.regular, letterSpacing: 0},
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accentText,
    secondaryContainer: colors.accentTint,
    surface: colors.surface,
    onSurface: colors.title,
    onSurfaceVariant: colors.secondary,
    outline: colors.outline,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accentText,
    background: colors.surface,
    border: colors.rule,
    text: colors.title,
  },
};
