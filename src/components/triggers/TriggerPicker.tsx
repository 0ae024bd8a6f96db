import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { ActionButton } from '../common/ActionButton';
import { ChoiceChip } from '../common/ChoiceChip';
import { TextField } from '../common/TextField';
import { getTriggerIcon } from './getTriggerIcon';
import type { TriggerSelection } from './useTriggerSelection';

/** A chip per trigger, and a field to add a custom one. */
export function TriggerPicker({ selection }: { selection: TriggerSelection }) {
  const { t } = useTranslation();
  const runAction = useGuardedAction();
  const { options, selectedIds, draft, setDraftText, addDraft, toggleTrigger } = selection;
  return (
    <View style={styles.picker}>
      {/* Above the chips, where the keyboard cannot cover it. */}
      {draft && (
        <>
          <TextField
            label={t('triggers.customLabel')}
            value={draft.text}
            errorMessage={draft.error && t(`errors.fields.${draft.error}`)}
            onChangeText={setDraftText}
            onSubmitEditing={() => runAction(addDraft)}
            returnKeyType="done"
            autoFocus
          />
          <ActionButton label={t('common.add')} variant="secondary" isCompact onPress={addDraft} />
        </>
      )}
      <View style={styles.chips}>
        {options.map((trigger) => (
          <ChoiceChip
            key={trigger.id}
            label={trigger.label}
            icon={getTriggerIcon(trigger)}
            isSelected={selectedIds.includes(trigger.id)}
            onPress={() => toggleTrigger(trigger.id)}
          />
        ))}
        {!draft && (
          <ChoiceChip label={t('triggers.addCustom')} icon="add" onPress={() => setDraftText('')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING_SCALE.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING_SCALE.sm },
});
