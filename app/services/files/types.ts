/** TrueType files, in base 64. */
export type EmbeddedFonts = {regular: string; bold: string};

/** `handed`: the system's share sheet or print dialog took it. */
export type Delivery = 'handed' | 'canceled' | 'downloaded' | 'copied';

/** `fileName` has no extension. `title` becomes the subject of a mail. */
type Labeled = {fileName: string; title: string};

/** A file that is made, and not yet offered to anyone. */
export type ReadyFile = {deliver(): Promise<Delivery>};

/** What the phone and the browser each provide. */
export type Files = {
  /** How a PDF leaves the app. */
  pdfRoute: 'share' | 'print';
  readFonts(): Promise<EmbeddedFonts>;
  makePdf(html: string, file: Labeled): Promise<ReadyFile>;
  makeText(text: string, file: Labeled): Promise<ReadyFile>;
  shareMessage(message: string, file: Labeled): Promise<Delivery>;
  deleteExports(): Promise<void>;
};
