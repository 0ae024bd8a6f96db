import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../../components/common/DeferredContent';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { TabHeader } from '../../components/common/TabHeader';
import { DataSection } from '../../components/profile/DataSection';
import { PlanSummaryCard } from '../../components/profile/PlanSummaryCard';
import { PreferencesSection } from '../../components/profile/PreferencesSection';
import { SmokingSection } from '../../components/profile/SmokingSection';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <TabHeader title={t('common.tabs.profile')} />
      <PlanSummaryCard />
      <SmokingSection />
      <PreferencesSection />
      <DeferredContent>
        <DataSection />
      </DeferredContent>
    </ScreenFrame>
  );
}
