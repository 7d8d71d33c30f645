import pTimeout from 'p-timeout';
import {generatePDF} from 'react-native-html-to-pdf';
import {colors} from '../../styles/tokens';
import {EXPORT_PREFIX} from './exportFolder';
import {FileFailure} from './FileFailure';

/** Just past the 30 seconds after which Android's converter gives up. iOS's never does. */
export const CONVERTER_TIMEOUT_MS = 32_000;

async function convert(html: string): Promise<string> {
  const conversion = generatePDF({
    html,
    // Android adds digits to this, so the file gets its real name afterwards.
    fileName: EXPORT_PREFIX,
    // US Letter, in points.
    width: 612,
    height: 792,
    // Left alone, iOS adds a margin, paints the paper beige and drops backgrounds.
    padding: 0,
    bgColor: colors.surface,
    shouldPrintBackgrounds: true,
  }).catch((error: {code?: string}) => {
    throw error.code === 'PDF_CONVERSION_TIMEOUT'
      ? new FileFailure('slow')
      : error;
  });
  const {filePath} = await pTimeout(conversion, {
    milliseconds: CONVERTER_TIMEOUT_MS,
    message: new FileFailure('slow'),
  });
  return filePath;
}

let previous: Promise<unknown> = Promise.resolve();

/**
 * Returns the path of a draft. Conversions take turns: Android refuses a second
 * one, and iOS could answer it with the first one's pages.
 */
export function convertToPdf(html: string): Promise<string> {
  const turn = previous.then(() => convert(html));
  previous = turn.catch(() => {});
  return turn;
}
