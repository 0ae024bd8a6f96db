import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { IconName } from '../common/AppIcon';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { ToggleSwitch } from '../common/ToggleSwitch';

interface SwitchCardProps extends Omit<ComponentProps<typeof ToggleSwitch>, 'accessibilityLabel'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown under the switch while it is on. */
  children?: ReactNode;
}

/** With large text the switch moves under the title, whose longest word needs the full width. */
export function SwitchCard({ title, subtitle, icon, children, ...switchProps }: SwitchCardProps) {
  const isLargeText = useIsLargeText();
  const toggleSwitch = <ToggleSwitch accessibilityLabel={title} {...switchProps} />;
  return (
    <SurfaceCard style={styles.card}>
      {isLargeText ? (
        <>
          <ListRow title={title} subtitle={subtitle} />
          {toggleSwitch}
        </>
      ) : (
        <ListRow icon={icon} title={title} subtitle={subtitle} trailing={toggleSwitch} />
      )}
      {switchProps.isOn && children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACING_SCALE.sm } });
