import {
  MainBundlePath,
  moveFile,
  readFile,
  readFileAssets,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import {fonts} from '../../styles/tokens';
import {convertToPdf} from './convertToPdf';
import {deleteExportsBefore, storeExport} from './exportFolder';
import {FileFailure} from './FileFailure';
import type {Delivery, Files, ReadyFile} from './types';

const readFont = (name: string): Promise<string> =>
  Platform.OS === 'android'
    ? readFileAssets(`fonts/${name}.ttf`, 'base64')
    : readFile(`${MainBundlePath}/${name}.ttf`, 'base64');

async function share(options: ShareOptions): Promise<Delivery> {
  try {
    const {success} = await Share.open({...options, failOnCancel: false});
    return success ? 'handed' : 'canceled';
  } catch {
    throw new FileFailure('unshared');
  }
}

const shareable = (path: string, type: string, subject: string): ReadyFile => ({
  deliver: () => share({url: `file://${path}`, type, subject}),
});

export const files: Files = {
  pdfRoute: 'share',
  readFonts: async () => ({
    regular: await readFont(fonts.regular),
    bold: await readFont(fonts.bold),
  }),
  async makePdf(html, {fileName, title}) {
    const path = await storeExport(`${fileName}.pdf`, async target =>
      moveFile(await convertToPdf(html), target),
    );
    return shareable(path, 'application/pdf', title);
  },
  async makeText(text, {fileName, title}) {
    const path = await storeExport(`${fileName}.txt`, target =>
      writeFile(target, text, 'utf8'),
    );
    return shareable(path, 'text/plain', title);
  },
  shareMessage: (message, {title}) => share({message, subject: title}),
  deleteExports: () => deleteExportsBefore(Infinity),
};
