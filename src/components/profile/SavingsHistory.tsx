import { useTranslation } from 'react-i18next';
import type { SavingsPeriod } from '../../domain/model';
import { listChangedPeriods, type SavingsField } from '../../domain/savingsForms';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';

interface SavingsHistoryProps {
  fields: SavingsField[];
  formatValue: (period: SavingsPeriod) => string;
}

/** The successive values of `fields`, latest first. */
export function SavingsHistory({ fields, formatValue }: SavingsHistoryProps) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const periods = useAppState(({ savingsPeriods }) =>
    listChangedPeriods(savingsPeriods, fields).reverse(),
  );
  return (
    <>
      <SectionTitle title={t('profile.history.title')} />
      <ListCard>
        {periods.map((period) => (
          <ListRow
            key={period.startDay}
            title={formatValue(period)}
            subtitle={t('profile.history.since', { date: formatDayAndMonth(period.startDay) })}
          />
        ))}
      </ListCard>
    </>
  );
}
