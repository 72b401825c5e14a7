import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { fonts, palette } from './theme';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.medium } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.brand,
    primaryContainer: palette.brandTint,
    error: palette.bad,
    background: palette.page,
    surface: palette.surface,
    surfaceVariant: palette.line,
    onSurface: palette.body,
    outline: palette.fieldLine,
  },
};
