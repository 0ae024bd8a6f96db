/** Removes the `Intl` constructors that Hermes lacks, so that code depending on one fails in Jest. */
const MISSING_CONSTRUCTORS = [
  'PluralRules',
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
];

for (const constructorName of MISSING_CONSTRUCTORS) {
  Reflect.deleteProperty(Intl, constructorName);
}
