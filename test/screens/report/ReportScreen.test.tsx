import { screen } from '@testing-library/react-native';
import { openProfile } from '../../support/openProfile';
import { pressControl, startTask } from '../../support/renderApp';

function openReportScreen() {
  return openProfile({ profile: { startDate: '2025-06-01' } }, /^Report for my doctor/);
}

test('shares a PDF of the chosen period', async () => {
  const { files } = await openReportScreen();

  await pressControl('radio', '30 days');
  await startTask('Create the PDF');

  expect(files.sharedPdfs).toEqual([
    {
      name: 'calando-report-2026-03-10.pdf',
      html: expect.stringContaining('9 February 2026 to 10 March 2026'),
    },
  ]);
});

test('a failure to print shows an error and allows another try', async () => {
  const { files } = await openReportScreen();
  jest.spyOn(files, 'sharePdf').mockRejectedValueOnce(new Error('Print failed'));

  await startTask('Create the PDF');
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();

  await startTask('Create the PDF');
  expect(files.sharedPdfs).toHaveLength(1);
});
