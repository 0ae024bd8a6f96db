/** Values derived from the state, for both actions and hooks. */
import { resolveLanguage } from '../domain/locale';
import type { Currency, Language, Profile } from '../domain/model';
import type { AppState } from './createAppStore';

export function selectLanguage({ profile, locale }: AppState): Language {
  return resolveLanguage(profile?.language ?? 'system', locale);
}

/** No stored amount is shown before onboarding, so the fallback is arbitrary. */
function selectCurrency({ profile }: AppState): Currency {
  return profile?.currency ?? 'EUR';
}

export function selectTheme({ profile }: AppState): Profile['theme'] {
  return profile?.theme ?? 'system';
}

/** The argument of `createFormatters`. */
export function selectFormatterOptions(state: AppState) {
  const { locale, timeZone, todayKey } = state;
  return {
    language: selectLanguage(state),
    currency: selectCurrency(state),
    locale,
    timeZone,
    todayKey,
  };
}
