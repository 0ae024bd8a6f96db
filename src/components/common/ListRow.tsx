import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import type { ActionHandler } from '../../hooks/useGuardedAction';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconTile, type Tone } from './IconTile';
import { PressableControl } from './PressableControl';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the whole row a button, with a chevron. */
  onPress?: ActionHandler;
  disabled?: boolean;
  /** Defaults to the title, the subtitle and the value. */
  accessibilityLabel?: string;
  /** Shown at the end of the row. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, tone, onPress, accessibilityLabel, trailing } = props;
  // With large text, a long word needs the width of the icon.
  const hasIconSpace = !useIsLargeText();
  const content = (
    <>
      {icon && hasIconSpace && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText preset="label">{title}</AppText>
          {subtitle !== undefined && (
            <AppText preset="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color="textSecondary">{value}</AppText>}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableControl
      accessibilityLabel={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={props.disabled}
      style={styles.row}
    >
      {content}
      <AppIcon name="chevron-forward" size={18} color="textSecondary" />
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    minHeight: 58,
    paddingVertical: SPACING_SCALE.sm,
  },
  // The value moves under the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
  },
  titles: { maxWidth: '100%' },
});
