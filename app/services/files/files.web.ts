import bold from '../../../assets/fonts/PublicSans-Bold.ttf?inline';
import regular from '../../../assets/fonts/PublicSans-Regular.ttf?inline';
import type {Delivery, Files} from './types';

const DOWNLOAD_START_MS = 60_000;

/** Kept until the next export, since some browsers print after `print` has returned. */
let printFrame: HTMLIFrameElement | undefined;

const base64Of = (dataUrl: string): string =>
  dataUrl.slice(dataUrl.indexOf(',') + 1);

const textFile = (text: string, name: string): File =>
  new File([text], `${name}.txt`, {type: 'text/plain'});

function download(file: File): Delivery {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {
    href,
    download: file.name,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return 'downloaded';
}

/** Nothing, where Web Share is missing or refuses. */
async function share(data: ShareData): Promise<Delivery | undefined> {
  try {
    await navigator.share(data);
    return 'handed';
  } catch (error) {
    return (error as Error).name === 'AbortError' ? 'canceled' : undefined;
  }
}

async function copy(text: string): Promise<Delivery | undefined> {
  try {
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch {
    return undefined;
  }
}

function print(page: Window, name: string): Delivery {
  const appTitle = document.title;
  // A browser names the saved file after one of these two titles.
  document.title = page.document.title = name;
  page.addEventListener('afterprint', () => {
    document.title = appTitle;
  });
  page.print();
  return 'handed';
}

export const files: Files = {
  pdfRoute: 'print',
  // They are in the bundle, so that a PDF can be made offline.
  readFonts: async () => ({regular: base64Of(regular), bold: base64Of(bold)}),
  async makePdf(html, {fileName}) {
    const frame = document.createElement('iframe');
    frame.srcdoc = html;
    // With `display: none` the document could not measure itself.
    frame.style.cssText = 'position: fixed; top: 0; visibility: hidden';
    printFrame?.remove();
    printFrame = frame;
    await new Promise(resolve => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    return {
      deliver: async () => print(frame.contentWindow as Window, fileName),
    };
  },
  async makeText(text, {fileName, title}) {
    const file = textFile(text, fileName);
    return {
      deliver: async () =>
        (await share({files: [file], title})) ?? download(file),
    };
  },
  shareMessage: async (text, {fileName, title}) =>
    (await share({text, title})) ??
    (await copy(text)) ??
    download(textFile(text, fileName)),
  deleteExports: async () => printFrame?.remove(),
};
