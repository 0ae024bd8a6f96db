import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import type { DayEntry } from '../../domain/dayEntries';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { useEntryDescriber } from './useEntryDescriber';

/** The rows that fill a phone's screen under the figures of the day. */
const INITIAL_ROW_COUNT = 10;

const EntryRows = memo(function EntryRows({ entries }: { entries: DayEntry[] }) {
  const navigation = useNavigation();
  const describeEntry = useEntryDescriber();
  return (
    <ListCard>
      {entries.map((entry) => (
        <ListRow
          key={`${entry.kind} ${entry.id}`}
          {...describeEntry(entry)}
          onPress={() => navigation.navigate('EntrySheet', { entry })}
        />
      ))}
    </ListCard>
  );
});

/** A day has few enough rows to mount them all. Those below the fold follow in the background. */
export function DayEntryList({ entries }: { entries: DayEntry[] }) {
  return <EntryRows entries={useDeferredValue(entries, entries.slice(0, INITIAL_ROW_COUNT))} />;
}
