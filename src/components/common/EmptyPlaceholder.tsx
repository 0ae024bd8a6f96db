import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { MAX_TITLE_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

interface EmptyPlaceholderProps {
  icon: IconName;
  title: string;
  body: string;
  action?: ReactNode;
}

/** An empty or error state that fills the free space and says what to do next. */
export function EmptyPlaceholder({ icon, title, body, action }: EmptyPlaceholderProps) {
  const styles = useStyles();
  const iconSize = useIsShortWindow() ? 32 : 52;
  return (
    <View style={styles.placeholder}>
      <View style={styles.illustration}>
        <View style={styles.halo} />
        <View style={[styles.disc, { padding: iconSize * 0.75 }]}>
          <AppIcon name={icon} size={iconSize} color="primary" />
        </View>
      </View>
      <AppText
        role="heading"
        preset="heading"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        isCentered
      >
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {body}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING_SCALE.sm,
    paddingVertical: SPACING_SCALE.lg,
  },
  illustration: { alignSelf: 'center', padding: SPACING_SCALE.lg, marginBottom: SPACING_SCALE.md },
  halo: {
    position: 'absolute',
    inset: 0,
    opacity: 0.45,
    borderRadius: CORNER_RADII.pill,
    backgroundColor: colors.primarySoft,
  },
  disc: { borderRadius: CORNER_RADII.pill, backgroundColor: colors.primarySoft },
  action: { alignSelf: 'center', minWidth: 260, maxWidth: '100%', marginTop: SPACING_SCALE.md },
}));
