import { useTranslation } from 'react-i18next';
import type { Milestone } from '../../domain/milestones';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns the function that formats the texts of a milestone. `label` joins its title and its status. */
export function useMilestoneTexts() {
  const { t } = useTranslation();
  const { formatDecimal, formatMoney, formatWholeMoney } = useFormatters();
  return function getMilestoneTexts(milestone: Milestone) {
    const { metric, threshold, progress } = milestone;
    const values =
      metric === 'savedCents'
        ? { progress: formatMoney(progress), threshold: formatWholeMoney(threshold) }
        : { progress: formatDecimal(progress), threshold: formatDecimal(threshold) };
    const title = t(`insights.totals.${metric}`, { count: threshold, value: values.threshold });
    const status = milestone.isReached
      ? t('insights.milestones.reached')
      : t('insights.milestones.progress', values);
    return { title, status, label: t('common.labeledValue', { label: title, value: status }) };
  };
}
