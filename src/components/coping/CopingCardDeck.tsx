import type { TFunction } from 'i18next';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CRAVING_COLORS } from '../../constants/colors';
import { CORNER_RADII, SPACING_SCALE } from '../../constants/layout';
import { listCopingCards, type CopingCard } from '../../domain/coping';
import { rankTriggers } from '../../domain/triggers';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useLabeledTriggers } from '../../hooks/useLabeledTriggers';
import { useRepositoryQuery } from '../../hooks/useRepositoryQuery';
import { getCopingPlanHeading, getCopingPlanText } from '../../i18n/getCopingPlanText';
import { loadTriggerCountsNearTime } from '../../store/insightsQueries';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { PressableControl } from '../common/PressableControl';
import { getTriggerIcon } from '../triggers/getTriggerIcon';

interface CardContent {
  icon: IconName;
  heading: string;
  text: string;
}

function getCardContent(card: CopingCard, t: TFunction): CardContent {
  switch (card.kind) {
    case 'plan':
      return {
        icon: getTriggerIcon(card.trigger),
        heading: getCopingPlanHeading(card.trigger, t),
        text: getCopingPlanText(card.trigger, t),
      };
    case 'reason':
      return { icon: 'heart-outline', heading: t('coping.card.reason'), text: card.text };
    case 'tip':
      return {
        icon: 'bulb-outline',
        heading: t('coping.card.tip'),
        text: t(`coping.tips.${card.tipKey}`),
      };
  }
}

/** Empty while loading. If the query fails, the cards have no plan. */
function useCopingCards(startedAt: number): CopingCard[] {
  const store = useAppStore();
  const triggers = useLabeledTriggers();
  const { compareLabels } = useFormatters();
  const reasons = useAppState((state) => state.reasons);
  const { data, hasFailed } = useRepositoryQuery(
    useCallback(
      (database) => loadTriggerCountsNearTime(database, store.getState(), startedAt),
      [store, startedAt],
    ),
  );
  const ranking = data ? rankTriggers(data, triggers, compareLabels) : [];
  return data || hasFailed ? listCopingCards(ranking, reasons, startedAt) : [];
}

/** One card at a time. It changes only when pressed, because its content follows `startedAt`. */
export function CopingCardDeck({ startedAt }: { startedAt: number }) {
  const { t } = useTranslation();
  const { device } = useAppStore().services;
  const [cardIndex, setCardIndex] = useState(0);
  const contents = useCopingCards(startedAt).map((card) => getCardContent(card, t));
  const content = contents[cardIndex];
  if (!content) {
    return <View style={styles.slot} />;
  }

  function showNextCard(): void {
    const nextIndex = (cardIndex + 1) % contents.length;
    setCardIndex(nextIndex);
    device.announceText(t('coping.card.label', { ...contents[nextIndex] }));
  }

  return (
    <PressableControl
      accessibilityLabel={t('coping.card.label', { ...content })}
      accessibilityHint={t('coping.card.nextHint')}
      onPress={showNextCard}
      style={[styles.slot, styles.card]}
    >
      <AppIcon name={content.icon} size={22} color="onAccentSecondary" />
      <View style={styles.texts}>
        <AppText preset="caption" color="onAccentSecondary">
          {content.heading}
        </AppText>
        <AppText preset="label" color="onAccent">
          {content.text}
        </AppText>
      </View>
      <AppIcon name="chevron-forward" size={18} color="onAccentSecondary" />
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  // The height of a two-line card, so that the circle does not move when a card loads or changes.
  slot: { minHeight: 86 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    padding: SPACING_SCALE.md,
    borderRadius: CORNER_RADII.card,
    backgroundColor: CRAVING_COLORS.surface,
  },
  texts: { flex: 1 },
});
