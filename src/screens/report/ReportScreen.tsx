import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { NoteText } from '../../components/common/NoteText';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionTitle } from '../../components/common/SectionTitle';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { REPORT_PERIODS, type ReportPeriod } from '../../domain/report';
import { useAppStore } from '../../hooks/useAppStore';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { shareReport } from '../../store/reportActions';

const REPORT_SECTIONS = [
  { name: 'plan', icon: 'flag-outline' },
  { name: 'weeks', icon: 'bar-chart-outline' },
  { name: 'triggers', icon: 'flash-outline' },
  { name: 'cravings', icon: 'leaf-outline' },
  { name: 'unlogged', icon: 'calendar-outline' },
] as const;

export function ReportScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { progressKey, runTask } = useExclusiveTask();
  const [period, setPeriod] = useState<ReportPeriod>('quarter');
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('report.screen.title')} />}
      footer={
        <ActionButton
          label={t(progressKey ?? 'report.screen.create')}
          icon="share-outline"
          isBusy={progressKey !== null}
          onPress={() => runTask('report.screen.creating', () => shareReport(store, period))}
        />
      }
    >
      <AppText color="textSecondary">{t('report.screen.intro')}</AppText>
      <SectionTitle title={t('report.screen.period')} />
      <SegmentedControl
        accessibilityLabel={t('report.screen.period')}
        options={REPORT_PERIODS.map((value) => ({
          value,
          label: t(`report.screen.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <SectionTitle title={t('report.screen.contents')} />
      <ListCard>
        {REPORT_SECTIONS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`report.${name}.title`)} />
        ))}
      </ListCard>
      <NoteText text={t('report.screen.excluded')} />
    </ScreenFrame>
  );
}
