import { describePace, getOnboardingDefaults, onboardingSchema } from '../../src/domain/onboarding';

const validValues = { ...getOnboardingDefaults('FR'), packPrice: '12,50' };

test('valid text becomes numbers and cents', () => {
  expect(onboardingSchema.parse(validValues)).toEqual({
    baselinePerDay: 20,
    currency: 'EUR',
    packPrice: 1250,
    packSize: 20,
    weekCount: 8,
    targetPerDay: 0,
  });
});

test.each([
  ['baselinePerDay', '101', 'wholeNumber'],
  ['baselinePerDay', '', 'wholeNumber'],
  ['baselinePerDay', '2.5', 'wholeNumber'],
  ['packSize', '0', 'wholeNumber'],
  ['packSize', '51', 'wholeNumber'],
  ['packPrice', '', 'price'],
  ['weekCount', '1', 'wholeNumber'],
  ['weekCount', '27', 'wholeNumber'],
  ['targetPerDay', '-1', 'wholeNumber'],
  ['targetPerDay', '20', 'targetNotBelowBaseline'],
])('%s "%s" has the error %s', (fieldName, text, message) => {
  const { error } = onboardingSchema.safeParse({ ...validValues, [fieldName]: text });
  expect(error?.issues).toMatchObject([{ path: [fieldName], message }]);
});

test.each([
  ['CH', 'CHF'],
  ['GB', 'GBP'],
  ['US', 'USD'],
  ['CA', 'CAD'],
  ['BE', 'EUR'],
  [null, 'EUR'],
])('region %s preselects %s', (regionCode, expected) => {
  expect(getOnboardingDefaults(regionCode).currency).toBe(expected);
});

test.each([
  [20, 56, { unit: 'daysPerCigarette', count: 3 }],
  [20, 21, { unit: 'cigarettesPerDay', count: 1 }],
  [60, 14, { unit: 'cigarettesPerDay', count: 4 }],
])('%i down to 0 in %i days has the pace %o', (baselinePerDay, lengthDays, expected) => {
  expect(describePace({ baselinePerDay, targetPerDay: 0, lengthDays })).toEqual(expected);
});
