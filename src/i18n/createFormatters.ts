/** Money follows the device locale. Dates and other numbers follow the app's language and the device's region. */
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { getMinuteOfDay, getUtcMidnight } from '../domain/calendar';
import type { DeviceLocale } from '../domain/locale';
import type { Currency, DayKey, Language } from '../domain/model';

interface FormatterOptions {
  language: Language;
  locale: DeviceLocale;
  currency: Currency;
  timeZone: string;
  todayKey: DayKey;
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Constructing an `Intl` object is slow on Hermes, so each is built once, on first use. */
const intlCache = new Map<string, unknown>();

function getIntlObject<Options, Instance>(
  IntlConstructor: new (languageTag: string, options: Options) => Instance,
  languageTag: string,
  options: Options,
): Instance {
  const cacheKey = `${IntlConstructor.name} ${languageTag} ${JSON.stringify(options)}`;
  if (!intlCache.has(cacheKey)) {
    intlCache.set(cacheKey, new IntlConstructor(languageTag, options));
  }
  return intlCache.get(cacheKey) as Instance;
}

/** `HH:mm`. */
export function format24HourTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** French weekday and month names are lower case, except at the start of a title. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Intl writes neither the ordinal of the first day nor a no-break space before the month. */
function applyFrenchDateTypography(text: string): string {
  return text.replace(/\b(\d{1,2})\s/, (_, day: string) => `${day === '1' ? '1er' : day}\u00a0`);
}

export function createFormatters(options: FormatterOptions) {
  const { language, locale, currency, timeZone, todayKey } = options;
  const appLanguageTag = locale.regionCode ? `${language}-${locale.regionCode}` : language;

  const formatNumber = (languageTag: string, value: number, format: Intl.NumberFormatOptions) =>
    getIntlObject(Intl.NumberFormat, languageTag, format).format(value);

  const formatUtc = (timestamp: number, format: Intl.DateTimeFormatOptions) =>
    getIntlObject(Intl.DateTimeFormat, appLanguageTag, { ...format, timeZone: 'UTC' }).format(
      timestamp,
    );

  function formatDay(dayKey: DayKey, format: Intl.DateTimeFormatOptions): string {
    const text = formatUtc(getUtcMidnight(dayKey), format);
    return language === 'fr' ? applyFrenchDateTypography(text) : text;
  }

  const getYearFormat = (dayKey: DayKey): Intl.DateTimeFormatOptions =>
    dayKey.slice(0, 4) === todayKey.slice(0, 4) ? {} : { year: 'numeric' };

  function formatMinuteOfDay(minuteOfDay: number): string {
    const format = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' } as const;
    return locale.uses24HourClock
      ? format24HourTime(minuteOfDay)
      : formatUtc(minuteOfDay * millisecondsInMinute, format);
  }

  return {
    appLanguageTag,
    formatMoney: (cents: number) =>
      formatNumber(locale.languageTag, cents / 100, { style: 'currency', currency }),
    /** Without decimals, for chart axes and round amounts. */
    formatWholeMoney: (cents: number) =>
      formatNumber(locale.languageTag, cents / 100, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
    /** The text of a price field, which `parsePriceCents` reads back. */
    formatPriceInput: (cents: number) =>
      formatNumber(appLanguageTag, cents / 100, { minimumFractionDigits: 2 }),
    formatDecimal: (value: number, maximumFractionDigits = 1) =>
      formatNumber(appLanguageTag, value, { maximumFractionDigits }),
    formatPercent: (percentage: number) =>
      formatNumber(appLanguageTag, percentage / 100, { style: 'percent' }),
    formatMinuteOfDay,
    formatTime: (timestamp: number) => formatMinuteOfDay(getMinuteOfDay(timestamp, timeZone)),
    /** "Tuesday 26 January", with the year unless it is the current one. */
    formatLongDay: (dayKey: DayKey) =>
      capitalizeText(
        formatDay(dayKey, {
          weekday: 'long',
          day: 'numeric',
          month: 'long',
          ...getYearFormat(dayKey),
        }),
      ),
    /** "26 January", with the year unless it is the current one. */
    formatDayAndMonth: (dayKey: DayKey) =>
      formatDay(dayKey, { day: 'numeric', month: 'long', ...getYearFormat(dayKey) }),
    /** "26 Jan". */
    formatShortDay: (dayKey: DayKey) => formatDay(dayKey, { day: 'numeric', month: 'short' }),
    /** "26 January 2027". */
    formatFullDate: (dayKey: DayKey) =>
      formatDay(dayKey, { day: 'numeric', month: 'long', year: 'numeric' }),
    /** "January 2027". */
    formatMonth: (dayKey: DayKey) =>
      capitalizeText(formatDay(dayKey, { month: 'long', year: 'numeric' })),
    formatWeekday: (dayKey: DayKey, weekday: 'long' | 'short' | 'narrow') =>
      formatDay(dayKey, { weekday }),
    compareLabels: (left: string, right: string) =>
      getIntlObject(Intl.Collator, appLanguageTag, {}).compare(left, right),
  };
}
