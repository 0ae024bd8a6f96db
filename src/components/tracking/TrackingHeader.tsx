import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { TabHeader } from '../common/TabHeader';

export const TrackingHeader = memo(function TrackingHeader(props: { hasBackfillButton: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabHeader
      title={t('common.tabs.tracking')}
      action={
        props.hasBackfillButton && (
          <ActionButton
            label={t('tracking.backfill.title')}
            icon="calendar-outline"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('Backfill')}
          />
        )
      }
    />
  );
});
