import {SECTION_KINDS, type SectionKind} from '@city/contract';
import {z} from 'zod';
import type {SectionView} from '../report/model/presentSection';
import {storedBlockSchema} from './storedBlocks';

/** What each section showed: its view, or the reason why it had failed. */
export type StoredReport = Partial<
  Record<SectionKind, {view: SectionView} | {failure: string}>
>;

const text = z.string();

const viewSchema: z.ZodType<SectionView> = z.object({
  kind: z.enum(SECTION_KINDS),
  title: text,
  outcome: z.enum(['found', 'none', 'unpublished', 'uncovered', 'unchecked']),
  figure: text.optional(),
  headline: text,
  detail: text.optional(),
  warning: text.optional(),
  line: text,
  scope: text,
  blocks: z.array(storedBlockSchema),
  notes: z.array(text),
  gaps: z.array(text),
  sources: z.array(z.object({name: text, url: text, recency: text})),
  total: z.number(),
  fetchedAt: z.iso.datetime({offset: true}),
  sample: z.boolean(),
});

const reportSchema = z.record(
  text,
  z
    .union([z.object({view: viewSchema}), z.object({failure: text})])
    .catch({failure: 'This section can no longer be shown.'}),
);

/** A section that cannot be read says so, and the others still open. */
export const parseStoredReport = (payload: string): StoredReport =>
  reportSchema.parse(JSON.parse(payload));
