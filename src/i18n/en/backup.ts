export const backup = {
  fileRefusals: {
    tooLarge: 'This file is over 50 MB, which is more than Calando can open.',
    notUtf8:
      'This file is not UTF-8 text. If it comes from a spreadsheet, save it again as “CSV UTF-8”.',
  },
};
