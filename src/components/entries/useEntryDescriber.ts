import { useTranslation } from 'react-i18next';
import { listTriggerIds, type DayEntry } from '../../domain/dayEntries';
import type { Cigarette } from '../../domain/model';
import { useFormatters } from '../../hooks/useFormatters';
import { useLabeledTriggers } from '../../hooks/useLabeledTriggers';
import { formatElapsedTime } from '../../i18n/formatElapsedTime';
import type { IconName } from '../common/AppIcon';
import type { Tone } from '../common/IconTile';
import { getTriggerIcon } from '../triggers/getTriggerIcon';

interface EntryDescription {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  /** The time of day. */
  value?: string;
}

/** Returns the function that gives the props of the `ListRow` of an entry. */
export function useEntryDescriber(): (entry: DayEntry) => EntryDescription {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const allTriggers = useLabeledTriggers();

  function describeTriggers(cigarettes: Cigarette[], note: string | false) {
    const triggerIds = listTriggerIds(cigarettes);
    const triggers = allTriggers.filter(({ id }) => triggerIds.includes(id));
    const labels = triggers.map(({ label }) => label).join(', ') || t('tracking.entry.noTrigger');
    const icon: IconName = triggers[0] ? getTriggerIcon(triggers[0]) : 'ellipse-outline';
    return { icon, subtitle: note ? `${labels} · ${note}` : labels };
  }

  return (entry) => {
    switch (entry.kind) {
      case 'cigarette': {
        const isBackdated = entry.cigarette.source === 'backdated';
        return {
          ...describeTriggers([entry.cigarette], isBackdated && t('tracking.entry.backdated')),
          title: t('tracking.entry.cigarette'),
          value: formatTime(entry.timestamp),
        };
      }
      case 'backfilled':
        return {
          ...describeTriggers(entry.cigarettes, t('tracking.entry.timeUnknown')),
          icon: 'calendar-outline',
          title: t('tracking.day.smoked', { count: entry.cigarettes.length }),
        };
      case 'craving': {
        const { outcome, durationSec } = entry.craving;
        const isResisted = outcome === 'resisted';
        return {
          icon: isResisted ? 'shield-checkmark-outline' : 'timer-outline',
          tone: isResisted ? 'success' : 'primary',
          title: t(`tracking.entry.craving.${outcome}`),
          subtitle: t('tracking.entry.craving.duration', {
            duration: formatElapsedTime(durationSec),
          }),
          value: formatTime(entry.timestamp),
        };
      }
      case 'smokeFree':
        return {
          icon: 'leaf-outline',
          tone: 'success',
          title: t('tracking.entry.smokeFree'),
          subtitle: t('tracking.entry.smokeFreeDetail'),
        };
    }
  };
}
