import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppStore } from '../../hooks/useAppStore';
import { useCigaretteConfirmation } from '../../hooks/useCigaretteConfirmation';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { logCigarette } from '../../store/loggingActions';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { PressableControl } from '../common/PressableControl';
import { TextLink } from '../common/TextLink';

/** The actions that stay pinned in thumb reach. */
export function TodayActions() {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStore();
  const navigation = useNavigation();
  const confirmCigarette = useCigaretteConfirmation();
  const isShortWindow = useIsShortWindow();
  const openHourPicker = () => navigation.navigate('HourPicker');

  return (
    <View>
      <View style={styles.row}>
        <ActionButton
          label={t('today.startCraving')}
          icon={isShortWindow ? undefined : 'timer-outline'}
          onPress={() => navigation.navigate('Craving')}
          style={[styles.cravingButton, !isShortWindow && styles.tallButton]}
        />
        <PressableControl
          accessibilityLabel={t('today.logCigarette')}
          accessibilityActions={[{ name: 'longpress', label: t('today.backdateAction') }]}
          onAccessibilityAction={openHourPicker}
          onPress={async () => confirmCigarette(await logCigarette(store))}
          onLongPress={openHourPicker}
          style={styles.logButton}
        >
          <AppText preset="title" color="primary" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            +1
          </AppText>
        </PressableControl>
      </View>
      <TextLink label={t('today.backdate')} onPress={openHourPicker} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING_SCALE.md },
  cravingButton: { flex: 1 },
  tallButton: { minHeight: 64 },
  logButton: {
    width: '24%',
    alignItems: 'center',
    borderRadius: CORNER_RADII.control,
    backgroundColor: colors.primarySoft,
  },
}));
