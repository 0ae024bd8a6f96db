import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { NoteText } from '../../components/common/NoteText';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionTitle } from '../../components/common/SectionTitle';
import { CustomTriggerRow } from '../../components/profile/CustomTriggerRow';
import { getTriggerIcon } from '../../components/triggers/getTriggerIcon';
import { MAX_ACTIVE_CUSTOM_TRIGGERS } from '../../domain/limits';
import { hasReachedTriggerLimit, type LabeledTrigger } from '../../domain/triggers';
import { useLabeledTriggers } from '../../hooks/useLabeledTriggers';
import type { RootScreenProps } from '../../navigation/routeTypes';

function CustomTriggerList({ triggers }: { triggers: LabeledTrigger[] }) {
  return (
    <ListCard>
      {triggers.map((trigger) => (
        <CustomTriggerRow key={trigger.id} trigger={trigger} />
      ))}
    </ListCard>
  );
}

export function TriggersScreen({ navigation }: RootScreenProps<'Triggers'>) {
  const { t } = useTranslation();
  const triggers = useLabeledTriggers();
  const builtInTriggers = triggers.filter(({ builtIn }) => builtIn);
  const activeTriggers = triggers.filter(({ builtIn, archived }) => !builtIn && !archived);
  const archivedTriggers = triggers.filter(({ builtIn, archived }) => !builtIn && archived);
  const usage = { count: activeTriggers.length, max: MAX_ACTIVE_CUSTOM_TRIGGERS };
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('profile.triggers.title')} />}
      footer={
        hasReachedTriggerLimit(triggers) ? (
          <NoteText text={t('errors.rules.triggerLimit')} />
        ) : (
          <ActionButton
            label={t('profile.triggers.addTitle')}
            icon="add"
            onPress={() => navigation.navigate('TriggerForm')}
          />
        )
      }
    >
      <SectionTitle title={t('profile.triggers.custom', usage)} />
      {activeTriggers.length > 0 ? (
        <CustomTriggerList triggers={activeTriggers} />
      ) : (
        <NoteText text={t('profile.triggers.empty')} />
      )}
      {archivedTriggers.length > 0 && (
        <>
          <SectionTitle title={t('profile.triggers.archived')} />
          <CustomTriggerList triggers={archivedTriggers} />
          <NoteText text={t('profile.triggers.archivedNote')} />
        </>
      )}
      <SectionTitle title={t('profile.triggers.builtIn')} />
      <ListCard>
        {builtInTriggers.map((trigger) => (
          <ListRow key={trigger.id} icon={getTriggerIcon(trigger)} title={trigger.label} />
        ))}
      </ListCard>
    </ScreenFrame>
  );
}
