import { View, type ViewProps, type ViewStyle } from 'react-native';

import type { Palette } from '../theme/palette';
import { themedStyles } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

export const cardSurface = (palette: Palette): ViewStyle => ({
  backgroundColor: palette.card,
  borderColor: palette.border,
  borderWidth: 1,
  borderRadius: RADIUS.card,
});

const useStyles = themedStyles((palette) => ({
  card: { ...cardSurface(palette), padding: SPACE.l, gap: SPACE.s },
}));
