import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validateNewTrigger, type TriggerLabelError } from '../../domain/triggers';
import { useAppStore } from '../../hooks/useAppStore';
import { useLabeledTriggers } from '../../hooks/useLabeledTriggers';
import { addCustomTrigger } from '../../store/triggerActions';

export type TriggerSelection = ReturnType<typeof useTriggerSelection>;

/** The state of a `TriggerPicker`: the chosen triggers, and the custom label being typed. */
export function useTriggerSelection(initialIds: string[] = []) {
  const { t } = useTranslation();
  const store = useAppStore();
  const triggers = useLabeledTriggers();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  /** Null while the field is closed. */
  const [draft, setDraft] = useState<{ text: string; error?: TriggerLabelError } | null>(null);
  const hasDraftText = Boolean(draft?.text.trim());

  /** Adds and selects the typed label. Returns the selection, or null after an inline error. */
  async function addDraft(): Promise<string[] | null> {
    const text = draft?.text ?? '';
    const error = validateNewTrigger(triggers, text);
    if (error) {
      setDraft({ text, error });
      return null;
    }
    const nextIds = [...new Set([...selectedIds, await addCustomTrigger(store, text)])];
    setSelectedIds(nextIds);
    setDraft(null);
    store.services.device.announceText(t('common.saved'));
    return nextIds;
  }

  return {
    /** The active triggers, and the archived ones that the entry already has. */
    options: triggers.filter(({ id, archived }) => !archived || initialIds.includes(id)),
    selectedIds,
    draft,
    hasDraftText,
    hasChanges:
      hasDraftText ||
      selectedIds.length !== initialIds.length ||
      selectedIds.some((id) => !initialIds.includes(id)),
    setDraftText: (text: string) => setDraft({ text }),
    addDraft,
    toggleTrigger: (triggerId: string) =>
      setSelectedIds((ids) =>
        ids.includes(triggerId) ? ids.filter((id) => id !== triggerId) : [...ids, triggerId],
      ),
    /** Call on Save, so that a label typed but not yet added is kept. Null after an inline error. */
    resolveIds: async () => (hasDraftText ? addDraft() : selectedIds),
  };
}
