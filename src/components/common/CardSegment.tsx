import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { composeStyles } from './composeStyles';
import { Divider } from './Divider';

interface CardSegmentProps {
  isFirst?: boolean;
  isLast?: boolean;
  /** Draws a divider above the content, unless the segment is the first. */
  isDivided?: boolean;
  children: ReactNode;
}

/** One item of a virtualized list. Consecutive segments look like one `ListCard`. */
export function CardSegment({ isFirst, isLast, isDivided = false, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View
      style={composeStyles(styles, 'segment', isFirst ? 'first' : 'following', { last: isLast })}
    >
      {isDivided && !isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    paddingHorizontal: SPACING_SCALE.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: SPACING_SCALE.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER_RADII.card,
    borderTopRightRadius: CORNER_RADII.card,
  },
  // The overlap hides the seam between two rows whose boundary is not on a whole pixel.
  following: { marginTop: -1, paddingTop: 1 },
  last: {
    paddingBottom: SPACING_SCALE.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER_RADII.card,
    borderBottomRightRadius: CORNER_RADII.card,
  },
}));
