import type {ParkingRule, ParkingSign, SignStatement} from '@city/contract';
import {squeeze} from '../../common/text.ts';
import {parseClauses, type Clause} from './clauses.ts';
import {slotWords} from './plain-words.ts';
import {plateName} from './plates.ts';
import {signFace, type Arrow} from './sign-face.ts';
import {tokenize} from './tokens.ts';

type Reading = Pick<
  ParkingSign,
  'title' | 'understood' | 'broom' | 'rules' | 'statements'
> & {arrow?: Arrow};

const rulesOf = ({type, slots, season, otherTimes}: Clause): ParkingRule[] =>
  slots.flatMap(({hours, ...days}) =>
    hours.map(span => ({
      type,
      ...days,
      ...span,
      ...(season && {season}),
      ...(otherTimes && {otherTimes}),
    })),
  );

const statementOf = ({
  phrases,
  slots,
  season,
  otherTimes,
}: Clause): SignStatement => ({
  what: phrases.join(', '),
  when: otherTimes
    ? 'At all other times'
    : slots.map(slotWords).join('; ') + (season ? ` (${season})` : ''),
});

/**
 * A wrong reading gets someone towed, so a sign is read whole or not at all:
 * one unknown word, or one doubt about what goes with what, and it keeps its own words.
 */
export function readSign(text: string): Reading {
  const {words, arrows} = signFace(text);
  // Rules with different arrows govern different stretches of the curb.
  const [arrow] = arrows.size === 1 ? arrows : [];
  const tokens = arrows.size > 1 ? undefined : tokenize(words);
  const clauses = (tokens && parseClauses(tokens)) ?? [];
  const statements = clauses.map(statementOf);
  const meaning =
    statements.map(({what, when}) => `${what}: ${when}`).join('. ') ||
    plateName(words);
  return {
    title: meaning ?? (squeeze(text) || 'A sign whose words are not listed'),
    understood: meaning !== undefined,
    broom: /\bBROOM\b|\(SANITATION/.test(words),
    rules: clauses.flatMap(rulesOf),
    statements,
    arrow,
  };
}
