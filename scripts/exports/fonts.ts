import {readFileSync} from 'node:fs';
import type {EmbeddedFonts} from '../../app/services/files/types.ts';
import {fonts} from '../../app/styles/tokens.ts';

const readFont = (name: string): string =>
  readFileSync(
    new URL(`../../assets/fonts/${name}.ttf`, import.meta.url),
    'base64',
  );

export const FONTS: EmbeddedFonts = {
  regular: readFont(fonts.regular),
  bold: readFont(fonts.bold),
};
