import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import type { HistoryTransfer } from '../../hooks/useHistoryTransfer';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { IconParagraph } from '../common/IconParagraph';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { SurfaceCard } from '../common/SurfaceCard';
import { TransferButton } from './TransferButton';

const SOURCES = ['spreadsheet', 'apps', 'calando'] as const;

export function TransferMenu({ transfer }: { transfer: HistoryTransfer }) {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<ScreenHeader title={t('importer.title')} />}>
      <SurfaceCard>
        <IconParagraph
          icon="download-outline"
          title={t('importer.import.title')}
          body={t('importer.import.body')}
        />
        {SOURCES.map((source) => (
          <View key={source} style={styles.source}>
            <AppIcon name="checkmark" size={18} color="success" />
            <AppText preset="caption">{t(`importer.import.sources.${source}`)}</AppText>
          </View>
        ))}
        <TransferButton
          tasks={['reading']}
          transfer={transfer}
          label={t('importer.import.action')}
          onPress={transfer.pickFile}
        />
      </SurfaceCard>
      <SurfaceCard>
        <IconParagraph
          icon="grid-outline"
          tone="success"
          title={t('importer.export.title')}
          body={t('importer.export.body')}
        />
        <TransferButton
          tasks={['exporting']}
          transfer={transfer}
          label={t('importer.export.action')}
          variant="secondary"
          onPress={transfer.exportCsv}
        />
      </SurfaceCard>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // Centres each mark under the icon tile, so that the lines align with the title.
  source: { flexDirection: 'row', gap: SPACING_SCALE.md + 10, paddingLeft: 10 },
});
