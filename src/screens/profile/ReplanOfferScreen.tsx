import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { BottomSheet } from '../../components/common/BottomSheet';
import { getActiveQuota } from '../../domain/quota';
import { useAppState } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routeTypes';

/** Follows an edit of the baseline, which by itself changes only the savings. */
export function ReplanOfferScreen({ navigation, route }: RootScreenProps<'ReplanOffer'>) {
  const { t } = useTranslation();
  const quota = useAppState((state) => getActiveQuota(state, state.todayKey));
  return (
    <BottomSheet
      title={t('profile.baseline.offerTitle', { count: route.params.baselinePerDay })}
      subtitle={t('profile.baseline.offerBody', { quota })}
      footer={
        <>
          <ActionButton
            label={t('profile.baseline.offerAccept')}
            onPress={() => navigation.replace('PlanForm', route.params)}
          />
          <ActionButton
            label={t('profile.baseline.offerDecline')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    />
  );
}
