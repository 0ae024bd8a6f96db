import { useNavigation } from '@react-navigation/native';
import type { CommittedChange } from '../store/commit';
import { showErrorToast, showToast } from '../store/toastActions';
import { useAppStore } from './useAppStore';

/**
 * Returns what follows a logged cigarette: a haptic, the toast and the Trigger sheet, which
 * replaces any other sheet or modal. A change without a cigarette means that the day is full.
 */
export function useCigaretteConfirmation(): (committedChange: CommittedChange) => void {
  const store = useAppStore();
  const navigation = useNavigation();
  return ({ change, undo }) => {
    const cigarette = change.added?.cigarettes?.[0];
    navigation.navigate('Tabs', undefined, { pop: true });
    if (!cigarette) {
      showErrorToast(store, 'errors.rules.dailyLimit');
      return;
    }
    store.services.device.playHaptic('light');
    showToast(store, 'today.cigaretteRecorded', { undo });
    navigation.navigate('TriggerSheet', { cigaretteId: cigarette.id });
  };
}
