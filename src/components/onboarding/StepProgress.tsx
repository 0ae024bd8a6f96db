import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII, MIN_TARGET_SIZE, SPACING_SCALE } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function StepProgress({ stepIndex, stepCount, onBack }: StepProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = { step: stepIndex + 1, total: stepCount };
  return (
    <View style={styles.header}>
      {stepIndex > 0 && (
        <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onBack} />
      )}
      <View
        accessible
        role="group"
        aria-label={t('onboarding.progressLabel', position)}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
        <AppText preset="caption" color="textSecondary" style={styles.position}>
          {t('onboarding.progress', position)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', gap: SPACING_SCALE.md, minHeight: MIN_TARGET_SIZE },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: CORNER_RADII.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.chartPrimary },
  position: { marginLeft: 6 },
}));
