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

export function SwitchCard({ title, subtitle, icon, children, ...switchProps }: SwitchCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        icon={isLargeText ? undefined : icon}
        title={title}
        subtitle={subtitle}
        trailing={<ToggleSwitch accessibilityLabel={title} {...switchProps} />}
      />
      {switchProps.isOn && children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACING_SCALE.sm } });
