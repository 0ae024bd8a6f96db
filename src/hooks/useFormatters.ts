import { useMemo } from 'react';
import { createFormatters, type Formatters } from '../i18n/createFormatters';
import { selectFormatterOptions } from '../store/selectors';
import { useAppState } from './useAppStore';

export function useFormatters(): Formatters {
  const options = useAppState(selectFormatterOptions);
  return useMemo(() => createFormatters(options), [options]);
}
