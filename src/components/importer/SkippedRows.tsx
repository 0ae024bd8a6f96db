import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { SKIP_REASONS } from '../../domain/history/planImport';
import { useFormatters } from '../../hooks/useFormatters';
import type { ImportPreview } from '../../store/historyTransferActions';
import { AppText } from '../common/AppText';
import { LabeledValueView } from '../common/LabeledValueView';
import { ListCard } from '../common/ListCard';
import { SectionTitle } from '../common/SectionTitle';

const MAX_QUOTED_ROWS = 5;

/** The count of skipped rows by reason, with the first unreadable ones quoted. */
export function SkippedRows({ preview: { skippedCounts, history } }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const reasons = SKIP_REASONS.filter((reason) => skippedCounts[reason] > 0);
  if (reasons.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('importer.skipped.title')} />
      <ListCard>
        {reasons.map((reason) => {
          const label = t(`importer.skipped.reasons.${reason}`);
          const value = formatDecimal(skippedCounts[reason]);
          const quotedRows = reason === 'unreadable' ? history.unreadableRows : [];
          return (
            <View key={reason} style={styles.reason}>
              <LabeledValueView label={label} value={value} style={styles.count}>
                <AppText preset="label">{label}</AppText>
                <AppText color="textSecondary" style={styles.value}>
                  {value}
                </AppText>
              </LabeledValueView>
              {quotedRows.slice(0, MAX_QUOTED_ROWS).map((row) => (
                <AppText key={row.rowNumber} preset="caption" color="textSecondary">
                  {t('importer.skipped.unreadableRow', { ...row })}
                </AppText>
              ))}
            </View>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { gap: SPACING_SCALE.xs, paddingVertical: SPACING_SCALE.md },
  count: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING_SCALE.md },
  value: { flexShrink: 0 },
});
