/** Values derived from the state, for both actions and hooks. */
import type { TFunction } from 'i18next';
import type { ZonedNow } from '../domain/calendar';
import { resolveLanguage } from '../domain/locale';
import type { Currency, Language, Profile } from '../domain/model';
import { createI18n } from '../i18n/createI18n';
import type { AppState } from './createAppStore';

export function selectLanguage({ profile, locale }: AppState): Language {
  return resolveLanguage(profile?.language ?? 'system', locale);
}

/** The `t` of the app's language, for text that is built outside React. */
export function createTranslator(state: AppState): TFunction {
  return createI18n(selectLanguage(state)).t;
}

export function getZonedNow({ timeZone }: AppState): ZonedNow {
  return { now: Date.now(), timeZone };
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
