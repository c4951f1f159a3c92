import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.white,
    background: colors.background,
    surface: colors.sheet,
    onSurface: colors.white,
    surfaceVariant: colors.control,
    onSurfaceVariant: colors.secondary,
    inverseSurface: colors.white,
    inverseOnSurface: colors.background,
    inversePrimary: colors.primary,
    error: colors.error,
    backdrop: colors.scrim,
  },
};
