import type {Delivery} from '../../services/files/types';
import {showToast} from '../../ui/Toaster';

const WORDS: Partial<Record<Delivery, string>> = {
  copied: 'Summary copied',
  downloaded: 'Saved to your downloads',
};

/** A share sheet speaks for itself; what stands in for one does not. */
export function announceDelivery(delivery: Delivery): void {
  const words = WORDS[delivery];
  if (words) {
    showToast(words);
  }
}
