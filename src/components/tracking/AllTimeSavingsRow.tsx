import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { useStateQuery } from '../../hooks/useStateQuery';
import { loadAllTimeSavingsCents } from '../../store/trackingQueries';
import { AppText } from '../common/AppText';
import { LabeledValueView } from '../common/LabeledValueView';
import { TextLink } from '../common/TextLink';

export const AllTimeSavingsRow = memo(function AllTimeSavingsRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const query = useStateQuery(loadAllTimeSavingsCents, { isDeferred: true });
  const label = t('tracking.savings.allTime');
  if (query.hasFailed) {
    const retryLabel = t('common.labeledValue', { label, value: t('common.retry') });
    return <TextLink label={retryLabel} onPress={query.retry} />;
  }
  const value = query.data === undefined ? '…' : formatMoney(query.data);
  return (
    <LabeledValueView label={label} value={value} style={styles.row}>
      <AppText preset="captionStrong" color="success">
        {label}
      </AppText>
      <AppText preset="bodyStrong" color="success">
        {value}
      </AppText>
    </LabeledValueView>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.md,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: CORNER_RADII.tile,
    backgroundColor: colors.successSoft,
  },
}));
