import {isWebLink} from '../../common/links';
import type {OpenPage} from './useOpenPage';

/** Official sites refuse to be framed, so a browser opens a new tab. */
export const useOpenPage = (): OpenPage => url =>
  isWebLink(url) && window.open(url, '_blank', 'noopener,noreferrer');
