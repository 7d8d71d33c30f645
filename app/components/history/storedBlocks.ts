import {z} from 'zod';
import {tones, type Tone} from '../../styles/tokens';
import type {Block} from '../report/model/blocks';

const text = z.string();
const maybeText = text.optional();
const tone = z.enum(Object.keys(tones) as Tone[]);
const link = z.object({label: text, url: text});
const facts = z.array(
  z.object({label: text, value: text, note: maybeText, tone: tone.optional()}),
);
const quantities = z.array(
  z.object({label: text, value: z.number(), tone: tone.optional()}),
);
const points = z.array(
  z.object({label: text, value: z.number().nullable(), gap: maybeText}),
);
const rows = z.array(
  z.object({
    id: text,
    title: text,
    subtitle: maybeText,
    meta: maybeText,
    badge: z.object({text, tone}).optional(),
    details: facts,
    tags: z.array(text),
    link: link.optional(),
  }),
);

const headed = z.object({heading: maybeText});

/** Users keep these for years: a field that is added needs a default, and none may be renamed. */
export const storedBlockSchema: z.ZodType<Block> = z
  .discriminatedUnion('type', [
    headed.extend({type: z.literal('text'), text}),
    headed.extend({type: z.literal('notice'), text, tone}),
    headed.extend({type: z.literal('link'), link}),
    headed.extend({type: z.literal('facts'), facts}),
    headed.extend({type: z.literal('rows'), rows}),
    headed.extend({type: z.literal('bars'), bars: quantities}),
    headed.extend({type: z.literal('shares'), shares: quantities}),
    headed.extend({type: z.literal('columns'), columns: quantities}),
    headed.extend({type: z.literal('sparkline'), points, text}),
    headed.extend({type: z.literal('week'), days: z.array(z.number()), text}),
  ])
  .catch({
    type: 'notice',
    tone: 'caution',
    text: 'This part can no longer be shown.',
  });
