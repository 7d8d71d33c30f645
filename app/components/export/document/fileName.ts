import {BOROUGH_NAMES, streetLine, type Address} from '@city/contract';
import {format} from 'date-fns/format';

const STREET_MAX_CHARS = 80;

/**
 * "407-Marlow-Street-Brooklyn-2027-01-06". Letters, digits and hyphens mean the
 * same in a path and in a file URL, and every mail program keeps them.
 */
export function fileName({label, borough}: Address, now: number): string {
  const street = streetLine(label)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .slice(0, STREET_MAX_CHARS);
  return `${street} ${BOROUGH_NAMES[borough]} ${format(now, 'yyyy-MM-dd')}`
    .replace(/[^A-Za-z0-9]+/g, '-')
    .replace(/^-/, '');
}
