import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppText } from '../common/AppText';

const SERIES = ['smoked', 'quota', 'excess', 'unlogged'] as const;
const SWATCH = { width: 10, height: 10, borderRadius: 3 };

export const CigaretteLegend = memo(function CigaretteLegend() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {SERIES.map((series) => (
        <View key={series} style={styles.item}>
          <View style={styles[series]} />
          <AppText preset="caption" color="textSecondary">
            {t(`tracking.cigarettes.legend.${series}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING_SCALE.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  smoked: { ...SWATCH, backgroundColor: colors.chartPrimary },
  quota: { width: 12, height: 2, backgroundColor: colors.text },
  excess: { ...SWATCH, backgroundColor: colors.chartWarning },
  unlogged: {
    ...SWATCH,
    borderRadius: CORNER_RADII.pill,
    borderWidth: 1.2,
    borderColor: colors.outline,
  },
}));
