export const triggers = {
  builtIn: {
    stress: 'Stress',
    coffee: 'Coffee',
    party: 'Party',
    boredom: 'Boredom',
    alcohol: 'Alcohol',
    afterMeal: 'After meal',
    work: 'Work',
    other: 'Other',
  },
  sheetTitle: 'What brought this one on?',
  sheetHint: 'Pick any that fit, or none.',
  addCustom: 'Add your own',
  customLabel: 'Your own trigger',
};
