import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getLatestSavingsPeriod } from '../../domain/savings';
import { useAppState } from '../../hooks/useAppStore';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { useSavingsLabels } from './useSavingsLabels';

export function SmokingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBaseline, formatPack } = useSavingsLabels();
  const { savingsPeriods, triggerCount, reasonCount } = useAppState((state) => ({
    savingsPeriods: state.savingsPeriods,
    triggerCount: state.triggers.filter(({ archived }) => !archived).length,
    reasonCount: state.reasons.length,
  }));
  const latestPeriod = getLatestSavingsPeriod(savingsPeriods);
  return (
    <>
      <SectionTitle title={t('profile.sections.smoking')} />
      <ListCard>
        <ListRow
          icon="speedometer-outline"
          title={t('profile.baseline.title')}
          value={formatBaseline(latestPeriod)}
          onPress={() => navigation.navigate('BaselineForm')}
        />
        <ListRow
          icon="wallet-outline"
          title={t('profile.pack.title')}
          value={formatPack(latestPeriod)}
          onPress={() => navigation.navigate('PackForm')}
        />
        <ListRow
          icon="pricetags-outline"
          title={t('profile.triggers.title')}
          value={String(triggerCount)}
          onPress={() => navigation.navigate('Triggers')}
        />
        <ListRow
          icon="bulb-outline"
          title={t('profile.copingPlans')}
          onPress={() => navigation.navigate('CopingPlans')}
        />
        <ListRow
          icon="heart-outline"
          title={t('profile.reasons')}
          value={reasonCount > 0 ? String(reasonCount) : undefined}
          onPress={() => navigation.navigate('Reasons')}
        />
      </ListCard>
    </>
  );
}
