import { useTranslation } from 'react-i18next';
import type { SavingsPeriod } from '../../domain/model';
import { useFormatters } from '../../hooks/useFormatters';

export function useSavingsLabels() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return {
    /** "20 a day". */
    formatBaseline: ({ baselinePerDay }: SavingsPeriod) =>
      t('profile.baseline.value', { count: baselinePerDay }),
    /** "€12.00 for 20". */
    formatPack: ({ packPriceCents, packSize }: SavingsPeriod) =>
      t('profile.pack.value', { price: formatMoney(packPriceCents), size: packSize }),
  };
}
