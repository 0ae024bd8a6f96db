import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { EmptyPlaceholder } from '../../components/common/EmptyPlaceholder';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { NoteText } from '../../components/common/NoteText';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { MAX_REASON_COUNT } from '../../domain/limits';
import { useAppState } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routeTypes';

export function ReasonsScreen({ navigation }: RootScreenProps<'Reasons'>) {
  const { t } = useTranslation();
  const reasons = useAppState((state) => state.reasons);
  const isFull = reasons.length >= MAX_REASON_COUNT;
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('coping.reasons.title')} />}
      footer={
        !isFull && (
          <ActionButton
            label={t('coping.reasons.add')}
            icon="add"
            onPress={() => navigation.navigate('ReasonForm')}
          />
        )
      }
    >
      {reasons.length === 0 ? (
        <EmptyPlaceholder
          icon="heart-outline"
          title={t('coping.reasons.emptyTitle')}
          body={t('coping.reasons.emptyBody')}
        />
      ) : (
        <>
          <AppText color="textSecondary">{t('coping.reasons.introduction')}</AppText>
          <ListCard>
            {reasons.map((reason) => (
              <ListRow
                key={reason.id}
                icon="heart-outline"
                title={reason.text}
                onPress={() => navigation.navigate('ReasonForm', { reason })}
              />
            ))}
          </ListCard>
        </>
      )}
      {isFull && <NoteText text={t('coping.reasons.limit')} />}
    </ScreenFrame>
  );
}
