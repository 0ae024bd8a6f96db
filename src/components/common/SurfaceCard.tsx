import { View, type ViewProps } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';

export function SurfaceCard({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING_SCALE.md,
    padding: SPACING_SCALE.lg,
    borderRadius: CORNER_RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
