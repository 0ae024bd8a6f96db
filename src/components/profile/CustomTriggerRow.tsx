import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LabeledTrigger } from '../../domain/triggers';
import { useAppStore } from '../../hooks/useAppStore';
import { useUndoToast } from '../../hooks/useUndoToast';
import { showToast } from '../../store/toastActions';
import { archiveTrigger, restoreTrigger } from '../../store/triggerActions';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { TextLink } from '../common/TextLink';

function ActiveTriggerActions({ id, label }: LabeledTrigger) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  return (
    <View style={styles.actions}>
      <IconButton
        icon="create-outline"
        variant="plain"
        accessibilityLabel={t('profile.triggers.rename', { label })}
        onPress={() => navigation.navigate('TriggerForm', { triggerId: id })}
      />
      <IconButton
        icon="archive-outline"
        variant="plain"
        accessibilityLabel={t('profile.triggers.archive', { label })}
        onPress={async () => {
          await archiveTrigger(store, id);
          showUndoToast('profile.triggers.archiveDone', { undo: () => restoreTrigger(store, id) });
        }}
      />
    </View>
  );
}

function RestoreTriggerLink({ id, label }: LabeledTrigger) {
  const { t } = useTranslation();
  const store = useAppStore();
  return (
    <TextLink
      label={t('profile.triggers.restore')}
      accessibilityLabel={t('profile.triggers.restoreLabel', { label })}
      onPress={async () => {
        await restoreTrigger(store, id);
        showToast(store, 'profile.triggers.restoreDone');
      }}
    />
  );
}

export function CustomTriggerRow({ trigger }: { trigger: LabeledTrigger }) {
  const Actions = trigger.archived ? RestoreTriggerLink : ActiveTriggerActions;
  return <ListRow title={trigger.label} trailing={<Actions {...trigger} />} />;
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
