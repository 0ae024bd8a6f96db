import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import {
  NOTIFICATION_FREQUENCIES,
  type NotificationFamily,
  type NotificationSetting,
} from '../../domain/model';
import { parseMinuteOfDay } from '../../domain/notificationRecurrence';
import { useAppStore } from '../../hooks/useAppStore';
import { format24HourTime } from '../../i18n/createFormatters';
import { updateNotificationSetting } from '../../store/notificationActions';
import { handleActionError } from '../../store/toastActions';
import type { IconName } from '../common/AppIcon';
import { SegmentedControl } from '../common/SegmentedControl';
import { PickerRow } from '../pickers/PickerRow';
import { NextDeliveryCaption } from './NextDeliveryCaption';
import { SwitchCard } from './SwitchCard';

const FAMILY_ICONS: Record<NotificationFamily, IconName> = {
  setup: 'flag-outline',
  feedback: 'stats-chart-outline',
  encouragement: 'sunny-outline',
};

interface NotificationFamilyCardProps {
  setting: NotificationSetting;
  /** False shows the switch off whatever is stored, since nothing would be delivered. */
  canDeliver: boolean;
  disabled: boolean;
}

export function NotificationFamilyCard(props: NotificationFamilyCardProps) {
  const { setting, canDeliver, disabled } = props;
  const { t } = useTranslation();
  const store = useAppStore();
  const familyName = t(`notifications.families.${setting.family}.name`);

  // Unguarded: a turn of the iOS wheel during the previous write must not be dropped.
  function saveTime(minuteOfDay: number): void {
    updateNotificationSetting(store, setting, { time: format24HourTime(minuteOfDay) }).catch(
      (error: unknown) => handleActionError(store, error),
    );
  }

  return (
    <SwitchCard
      icon={FAMILY_ICONS[setting.family]}
      title={familyName}
      subtitle={t(`notifications.families.${setting.family}.description`)}
      isOn={setting.enabled && canDeliver}
      disabled={disabled}
      onChange={(enabled) => updateNotificationSetting(store, setting, { enabled })}
    >
      <PickerRow
        mode="time"
        label={t('notifications.time')}
        accessibilityLabel={t('notifications.timeLabel', { family: familyName })}
        value={parseMinuteOfDay(setting.time)}
        onChange={saveTime}
      />
      <View style={styles.frequency}>
        <SegmentedControl
          accessibilityLabel={t('notifications.frequencyLabel', { family: familyName })}
          options={NOTIFICATION_FREQUENCIES.map((value) => ({
            value,
            label: t(`notifications.frequencies.${value}`),
          }))}
          value={setting.frequency}
          onChange={(frequency) => updateNotificationSetting(store, setting, { frequency })}
        />
        {/* The day of a setup reminder is the end date of the plan, which the app never shows. */}
        {setting.family !== 'setup' && <NextDeliveryCaption setting={setting} />}
      </View>
    </SwitchCard>
  );
}

const styles = StyleSheet.create({
  frequency: { gap: SPACING_SCALE.sm, paddingBottom: SPACING_SCALE.sm },
});
