import { createContext, use } from 'react';
import type { Formatters } from '../i18n/createFormatters';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters was called outside FormattersContext');
  }
  return formatters;
}
