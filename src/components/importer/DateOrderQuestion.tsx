import { useTranslation } from 'react-i18next';
import type { AmbiguousDate } from '../../domain/history/dateOrder';
import { DATE_ORDERS, type DateOrder } from '../../domain/history/dateText';
import { useFormatters } from '../../hooks/useFormatters';
import { IconParagraph } from '../common/IconParagraph';
import { SegmentedControl } from '../common/SegmentedControl';
import { SurfaceCard } from '../common/SurfaceCard';

interface DateOrderQuestionProps {
  date: AmbiguousDate;
  dateOrder: DateOrder;
  onChange: (dateOrder: DateOrder) => Promise<void>;
}

/** Asks for the day and month order through one date of the file. */
export function DateOrderQuestion({ date, dateOrder, onChange }: DateOrderQuestionProps) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const question = t('importer.dateOrder.question', { text: date.text });
  return (
    <SurfaceCard>
      <IconParagraph
        icon="calendar-outline"
        tone="warning"
        title={question}
        body={t('importer.dateOrder.hint')}
      />
      <SegmentedControl
        accessibilityLabel={question}
        options={DATE_ORDERS.map((value) => ({ value, label: formatDayAndMonth(date[value]) }))}
        value={dateOrder}
        onChange={onChange}
      />
    </SurfaceCard>
  );
}
