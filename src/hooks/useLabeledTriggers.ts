import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LabeledTrigger } from '../domain/triggers';
import { labelTriggers } from '../i18n/labelTriggers';
import { useAppState } from './useAppStore';

/** Every trigger, archived ones included: built-in first, then custom in creation order. */
export function useLabeledTriggers(): LabeledTrigger[] {
  const { t } = useTranslation();
  const triggers = useAppState((state) => state.triggers);
  return useMemo(() => labelTriggers(triggers, t), [triggers, t]);
}
