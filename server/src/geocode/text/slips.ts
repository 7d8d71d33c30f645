import levenshtein from 'damerau-levenshtein';

const digitsOf = (key: string): string => key.replace(/[^\d#]/g, '');

/** True of any one slip, and much quicker to test. */
function halfIsIntact(typed: string, key: string): boolean {
  const half = Math.floor((typed.length - 1) / 2);
  // The second half is often just STREET, so there the beginning must also agree or be the slip.
  return typed[0] === key[0]
    ? key.startsWith(typed.slice(0, half)) || key.endsWith(typed.slice(-half))
    : key.endsWith(typed.slice(2));
}

/** One letter added, dropped, changed or swapped. A wrong digit is another street, not a slip. */
export function oneSlipApart(typed: string, key: string): boolean {
  return (
    typed.length > 4 &&
    Math.abs(typed.length - key.length) <= 1 &&
    halfIsIntact(typed, key) &&
    digitsOf(typed) === digitsOf(key) &&
    levenshtein(typed, key).steps <= 1
  );
}
