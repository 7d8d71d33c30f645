import {disk, writeFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {deleteLocalData} from '../../components/settings/deleteLocalData';
import {files} from '../../services/files/files';
import {passHours} from '../support/clock';

const named = fileName => ({fileName, title: 'Report'});

const storedFiles = () =>
  [...disk.entries]
    .filter(([, {content}]) => content)
    .map(([path]) => path.split('/').pop());

test('canceling the share sheet is no error', async () => {
  Share.open.mockImplementationOnce(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true, message: 'CANCELED'};
  });
  const file = await files.makeText('text', named('a'));
  expect(await file.deliver()).toBe('canceled');
});

test('exports and stray drafts go after a day or with all local data, and other files stay', async () => {
  await writeFile('/caches/other.db', 'not ours');
  await writeFile('/caches/report-export-8812.pdf', 'a draft that timed out');
  await files.makePdf('html', named('monday'));
  passHours(20);
  await files.makeText('text', named('tuesday'));
  passHours(5);
  await files.makeText('text', named('later'));
  expect(storedFiles()).toEqual(['other.db', 'tuesday.txt', 'later.txt']);
  await deleteLocalData();
  expect([...disk.entries.keys()]).toEqual(['/caches/other.db']);
});

test('a conversion waits for the one before it, even if that fails', async () => {
  let giveUp;
  generatePDF.mockClear().mockReturnValueOnce(
    new Promise((_, reject) => {
      giveUp = () => reject({code: 'PDF_CONVERSION_TIMEOUT'});
    }),
  );
  const first = files.makePdf('first', named('first'));
  const second = files.makePdf('second', named('second'));
  await new Promise(resolve => setTimeout(resolve, 20));
  expect(generatePDF).toHaveBeenCalledTimes(1);
  giveUp();
  await expect(first).rejects.toMatchObject({kind: 'slow'});
  await second;
  expect(storedFiles()).toEqual(['second.pdf']);
});

test.each([
  ['ios', '/bundle/PublicSans-Bold.ttf'],
  ['android', 'fonts/PublicSans-Bold.ttf'],
])('on %s the font is read from %s', async (system, path) => {
  const platform = jest.replaceProperty(Platform, 'OS', system);
  expect(atob((await files.readFonts()).bold)).toBe(path);
  platform.restore();
});
