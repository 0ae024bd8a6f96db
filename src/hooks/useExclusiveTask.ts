import { useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from './useAppStore';

/** Long enough for the progress text to be drawn before a task blocks the JS thread. */
const RENDER_DELAY_MS = 50;

/**
 * Runs the slow tasks of a screen, each identified by the key of its progress text. A control
 * ignores presses while its task runs, and the screen cannot be closed, so no task starts twice.
 */
export function useExclusiveTask() {
  const { t } = useTranslation();
  const { device } = useAppStore().services;
  const navigation = useNavigation();
  const [progressKey, setProgressKey] = useState<ParseKeys | null>(null);
  // A ref, so that the caller can navigate as soon as its task has ended, before the next render.
  const isRunningRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (isRunningRef.current) {
          event.preventDefault();
        }
      }),
    [navigation],
  );

  async function runTask<Result>(key: ParseKeys, task: () => Promise<Result>): Promise<Result> {
    isRunningRef.current = true;
    setProgressKey(key);
    device.announceText(t(key));
    try {
      await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
      return await task();
    } finally {
      isRunningRef.current = false;
      setProgressKey(null);
    }
  }

  return { progressKey, runTask };
}
