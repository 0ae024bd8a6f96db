import { createContext, type ComponentType } from 'react';
import type { DayKey, DayRange } from '../../domain/model';

/** A time `value` is minutes since 00:00. */
export type PickerValueProps =
  | { mode: 'date'; value: DayKey; range: DayRange; onChange: (dayKey: DayKey) => void }
  | { mode: 'time'; value: number; onChange: (minuteOfDay: number) => void };

/** A picker is open while it is mounted. One that is a dialog calls `onClose` when it ends. */
export type DateTimePickerProps = PickerValueProps & { label: string; onClose: () => void };

/** The picker that the entry point passes to the app. */
export const DateTimePickerContext = createContext<{
  DateTimePicker: ComponentType<DateTimePickerProps>;
} | null>(null);
