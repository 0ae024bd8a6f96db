import { useNavigation } from '@react-navigation/native';
import type { CommittedChange } from '../store/commit';
import { showErrorToast, showToast } from '../store/toastActions';
import { useAppStore } from './useAppStore';
import { waitForScreenUpdate } from './waitForScreenUpdate';

/**
 * Returns what follows a logged cigarette: a haptic, the new count, then the toast and the Trigger
 * sheet, which replaces the modal that `closeModal` closes. The sheet comes last because it takes longer to
 * render than the count. A change without a cigarette means that the daily limit is reached.
 */
export function useCigaretteConfirmation(
  closeModal?: () => void,
): (committedChange: CommittedChange) => Promise<void> {
  const store = useAppStore();
  const navigation = useNavigation();

  return async ({ change, undo }) => {
    const cigarette = change.added?.cigarettes?.[0];
    if (!cigarette) {
      showErrorToast(store, 'errors.rules.dailyLimit');
      closeModal?.();
      return;
    }
    store.services.device.playHaptic('light');
    await waitForScreenUpdate(store.services.repository);
    showToast(store, 'today.cigaretteRecorded', { undo });
    if (navigation.isFocused()) {
      closeModal?.();
      navigation.navigate('TriggerSheet', { cigaretteId: cigarette.id });
    }
  };
}
