import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { FadeInView } from '../common/FadeInView';
import { FocusedHeading } from '../common/FocusedHeading';
import { HaloCircle } from './HaloCircle';

interface CravingStageProps {
  title: string;
  subtitle: string;
  /** Shown in a static circle above the title. */
  icon?: IconName;
  children?: ReactNode;
}

/** The layout of one stage of the craving screen. */
export function CravingStage({ title, subtitle, icon, children }: CravingStageProps) {
  const { height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const circleSize = Math.min(264, height * (isShortWindow ? 0.22 : 0.28));
  // The breathing stage needs the height for its coping card.
  const hasSubtitle = !isShortWindow || icon !== undefined;
  return (
    <FadeInView style={[styles.stage, icon && styles.centered]}>
      {icon && (
        <View style={styles.illustration}>
          <HaloCircle size={circleSize}>
            <AppIcon name={icon} size={isShortWindow ? 40 : 56} color="onBright" />
          </HaloCircle>
        </View>
      )}
      <View style={styles.texts}>
        <FocusedHeading title={title} color="onAccent" isCentered />
        {hasSubtitle && (
          <AppText color="onAccentSecondary" isCentered>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING_SCALE.md },
  centered: { justifyContent: 'center', gap: SPACING_SCALE.xxl },
  illustration: { alignItems: 'center' },
  texts: { gap: 6 },
});
