/** What the phone's language and region decide. */
import type { Currency, Language, LanguagePreference } from './model';

export interface DeviceLocale {
  /** BCP 47 tag of the first preferred locale, such as `fr-CH`. */
  languageTag: string;
  /** ISO 639 codes of the preferred languages, in order. */
  languageCodes: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
  /** 0 is Sunday, as in `Date.getUTCDay`. */
  firstWeekday: number;
}

const CURRENCY_BY_REGION: Partial<Record<string, Currency>> = {
  US: 'USD',
  GB: 'GBP',
  CH: 'CHF',
  LI: 'CHF',
  CA: 'CAD',
};

const QUIT_LINE_REGIONS = ['FR', 'BE', 'CH', 'IE', 'AU', 'GB', 'CA', 'US'] as const;

/** `system` is the first of the phone's languages that the app has, or English. */
export function resolveLanguage(preference: LanguagePreference, locale: DeviceLocale): Language {
  if (preference !== 'system') {
    return preference;
  }
  return locale.languageCodes.find((code) => code === 'fr' || code === 'en') ?? 'en';
}

export function getDefaultCurrency(regionCode: string | null): Currency {
  return CURRENCY_BY_REGION[regionCode ?? ''] ?? 'EUR';
}

/** The key of the region's quit line under `health.quitLines` in the translations. */
export function getQuitLineKey(regionCode: string | null) {
  return QUIT_LINE_REGIONS.find((region) => region === regionCode) ?? 'default';
}
