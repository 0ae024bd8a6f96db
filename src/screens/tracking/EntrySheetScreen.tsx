import { useTranslation } from 'react-i18next';
import { BackfilledGroupSheet } from '../../components/entries/BackfilledGroupSheet';
import { CigaretteSheet } from '../../components/entries/CigaretteSheet';
import { EntrySheet } from '../../components/entries/EntrySheet';
import { useFormatters } from '../../hooks/useFormatters';
import { formatElapsedTime } from '../../i18n/formatElapsedTime';
import type { RootScreenProps } from '../../navigation/routeTypes';

export function EntrySheetScreen({ route }: RootScreenProps<'EntrySheet'>) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { entry } = route.params;
  switch (entry.kind) {
    case 'cigarette':
      return <CigaretteSheet entry={entry} />;
    case 'backfilled':
      return <BackfilledGroupSheet entry={entry} />;
    case 'smokeFree':
      return <EntrySheet entry={entry} subtitle={t('tracking.entry.smokeFreeHint')} />;
    case 'craving': {
      const { cigaretteId, durationSec, startedAt } = entry.craving;
      const subtitle = t(`tracking.entry.craving.${cigaretteId === null ? 'hint' : 'linkedHint'}`, {
        time: formatTime(startedAt),
        duration: formatElapsedTime(durationSec),
      });
      return <EntrySheet entry={entry} subtitle={subtitle} />;
    }
  }
}
