import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ZodType } from 'zod/v3';
import { SPACING_SCALE } from '../../constants/layout';
import { countCodePoints, normalizeText } from '../../domain/text';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { showToast } from '../../store/toastActions';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { TextLink } from '../common/TextLink';
import { useAppForm } from '../common/useAppForm';

interface SentenceFormProps {
  title: string;
  label: string;
  placeholder: string;
  hint: string;
  initialText: string;
  schema: ZodType<string>;
  /** In code points. It is only displayed: `schema` enforces it. */
  maxLength: number;
  onSave: (text: string) => Promise<void>;
  deleteAction?: { label: string; onDelete: () => Promise<void> };
}

/** A screen that edits one sentence, and closes once it is saved or deleted. */
export function SentenceForm(props: SentenceFormProps) {
  const { title, label, placeholder, hint, schema, maxLength, onSave, deleteAction } = props;
  const { t } = useTranslation();
  const store = useAppStore();
  const closeScreen = useCloseScreen();
  const [defaultValues] = useState({ text: props.initialText });
  const form = useAppForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    onSubmit: async ({ value }) => {
      await onSave(value.text);
      showToast(store, 'common.saved');
      closeScreen();
    },
  });
  useDiscardConfirmation(() => !form.state.isDefaultValue);

  return (
    <ScreenFrame
      header={<ScreenHeader title={title} />}
      footer={<ActionButton label={t('common.save')} onPress={() => form.handleSubmit()} />}
    >
      <form.AppField name="text" validators={{ onChange: schema }}>
        {(field) => (
          <>
            <field.TextEntry
              label={label}
              placeholder={placeholder}
              autoFocus={defaultValues.text === ''}
              multiline
              submitBehavior="blurAndSubmit"
              returnKeyType="done"
            />
            <View style={styles.help}>
              <AppText preset="caption" color="textSecondary">
                {hint}
              </AppText>
              <AppText preset="caption" color="textSecondary" isTabular style={styles.counter}>
                {`${countCodePoints(normalizeText(field.state.value))} / ${maxLength}`}
              </AppText>
            </View>
          </>
        )}
      </form.AppField>
      {deleteAction && (
        <TextLink
          label={deleteAction.label}
          onPress={async () => {
            await deleteAction.onDelete();
            closeScreen();
          }}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  help: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING_SCALE.lg },
  counter: { flexShrink: 0 },
});
