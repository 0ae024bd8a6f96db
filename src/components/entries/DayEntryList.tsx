import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SPACING_SCALE } from '../../constants/layout';
import type { DayEntry } from '../../domain/dayEntries';
import type { DaySummary } from '../../domain/daySummary';
import { CardSegment } from '../common/CardSegment';
import { ListRow } from '../common/ListRow';
import { DayMetricsCard } from './DayMetricsCard';
import { useEntryDescription } from './useEntryDescription';

function EntryRow({ entry }: { entry: DayEntry }) {
  const navigation = useNavigation();
  const description = useEntryDescription(entry);
  return <ListRow {...description} onPress={() => navigation.navigate('EntrySheet', { entry })} />;
}

export function DayEntryList({ day, entries }: { day: DaySummary; entries: DayEntry[] }) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING_SCALE.lg;
  return (
    <FlashList
      data={entries}
      keyExtractor={({ kind, id }) => `${kind} ${id}`}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1} isDivided>
          <EntryRow entry={item} />
        </CardSegment>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      style={styles.list}
      contentContainerStyle={{ paddingHorizontal: CONTENT_COLUMN.paddingHorizontal, paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          <DayMetricsCard day={day} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, paddingHorizontal: 0 },
  header: { paddingBottom: SPACING_SCALE.md },
});
