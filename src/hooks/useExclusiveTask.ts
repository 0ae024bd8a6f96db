import { useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from './useAppStore';

/**
 * Runs the slow tasks of a screen, each identified by the key of its progress text. The screen
 * disables its controls while `progressKey` is set, and it cannot be closed and reopened meanwhile,
 * so a task never starts twice.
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
      return await task();
    } finally {
      isRunningRef.current = false;
      setProgressKey(null);
    }
  }

  return { progressKey, runTask };
}
