export const errors = {
  writeFailed: 'That could not be saved. Nothing was changed, so please try again.',
  unexpected: 'Something went wrong. Please try again.',
  rules: {
    dailyLimit: 'You can log up to 100 a day. This one was not added.',
    futureTime: 'That time is still to come. Choose an earlier one.',
    dayOutOfRange: 'Choose a day between the start of your plan and yesterday.',
    invalidInput: 'Please check what you entered.',
    clockSetBack:
      'Your phone’s date is earlier than your last change. Check the date, or try again later.',
    triggerLimit: 'You already have 20 of your own. Archive one to make room.',
  },
  fields: {
    wholeNumber: 'Enter a whole number from {{min}} to {{max}}.',
    price: 'Enter a price from 0.01 to 100, with up to two decimals.',
    targetNotBelowBaseline: 'Choose a target below what you smoke now.',
    targetAboveStart: 'The target cannot be above your starting point.',
    labelDuplicate: 'You already have a trigger with this name.',
    labelEmpty: 'Type a name.',
    labelTooLong: 'Use 24 characters or fewer.',
    copingPlanTooLong: 'Use 140 characters or fewer.',
    reasonEmpty: 'Write a few words.',
    reasonTooLong: 'Use 80 characters or fewer.',
    triggerLimit: 'You already have 20 of your own. Archive one in Profile to make room.',
  },
  loadFailed: {
    title: 'This could not be loaded',
    body: 'Your data is untouched.',
  },
  openFailed: {
    title: 'Your log could not be opened',
    body: 'Nothing has been erased. Check that your phone has some free space, then try again.',
  },
  newerSchema: {
    title: 'Calando needs an update',
    body: 'Your log was saved by a newer version of the app. It is untouched: update Calando to open it.',
  },
  crash: {
    title: 'Something went wrong',
    body: 'Everything you saved is still there. Try again to pick up where you were.',
  },
};
