import {screen, waitFor} from '@testing-library/react-native';
import {convert} from 'html-to-text';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {serve} from '../support/fakeServer';
import {crimePart, part, source} from '../support/fixtures';
import {openSavedReport, press} from '../support/launchApp';
import {becomePro} from '../support/pro';
import {shared} from './steps';

const PERIOD = {from: '2026-10-07', to: '2027-01-04'};

test('acceptance 10: the share sheet opens with a PDF of the two chosen sections', async () => {
  serve({
    '/report/crime': crimePart({count: 42}, {sources: [source('Police')]}),
    '/report/complaints311': part({
      period: PERIOD,
      summary: {
        count: 17,
        byType: [{type: 'Graffiti', label: 'Graffiti', count: 17}],
        noiseByHour: Array(24).fill(0),
      },
    }),
    '/report/restaurants': part({
      published: true,
      summary: {count: 9, byCard: [{type: 'A', count: 9}]},
    }),
  });
  await becomePro();
  await openSavedReport();
  await screen.findByTestId('section-crime-ok');
  await press('Export');
  await press('None of the sections');
  await press(/^Restaurants/, 'checkbox');
  await press(/^311 complaints/, 'checkbox');
  await press('Export PDF');

  const {url, type, content} = await shared();
  expect(url).toMatch(
    /^file:\/\/\/caches\/[\w-]+\/407-Marlow-Street-Brooklyn-\d{4}-\d\d-\d\d\.pdf$/,
  );
  expect(type).toBe('application/pdf');
  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({
      html: content,
      width: 612,
      height: 792,
      padding: 0,
    }),
  );
  expect(content.match(/(?<=<h2>)[^<]+/g)).toEqual([
    '311 complaints',
    'Restaurants',
  ]);
  const words = convert(content, {wordwrap: false});
  expect(words).toContain('17 complaints');
  expect(words).toContain('9 restaurants');
  expect(words).not.toMatch(/crime|police|theft|school|parking/i);
  await waitFor(() => expect(screen.queryByText('Export report')).toBeNull());
});

test.each(['Export', 'Share'])(
  '%s sends a free user to the Paywall',
  async name => {
    await openSavedReport();
    await press(name);
    expect(await screen.findByText('Start 7-day free trial')).toBeVisible();
    expect(screen.queryByText('Export report')).toBeNull();
    expect(Share.open).not.toHaveBeenCalled();
  },
);
