import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { hideToast } from '../../store/toastActions';
import { ToastCard } from './ToastCard';
import { isLongUndoToast } from './UndoToastSlot';

/**
 * Announces and expires every toast, and draws those that `UndoToastSlot` does not. Render it after
 * the navigator, so that they are drawn above every sheet.
 */
export function ToastHost() {
  const { t } = useTranslation();
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const toast = useAppState((state) => state.toast);
  const message = toast && t(toast.messageKey, { ...toast.messageValues });

  useEffect(() => {
    if (!toast || !message) {
      return;
    }
    const { device } = store.services;
    device.announceText(message);
    const timeoutId = device
      .getRecommendedTimeout(toast.timeoutMs)
      .then((timeoutMs) => setTimeout(() => hideToast(store, toast), timeoutMs));
    return () => void timeoutId.then(clearTimeout);
  }, [store, toast, message]);

  return (
    toast && !isLongUndoToast(toast) && <ToastCard toast={toast} edge="top" inset={insets.top} />
  );
}
