import type {
  PartKind,
  Provenance,
  ReportPart,
  Site,
  SourceInfo,
} from '@city/contract';
import type {Inquiry} from '../reading/inquiry.ts';
import type {CopyPlan} from '../storage/copy-plan.ts';

/** A part with its whole list in order. Paging and provenance are added for it. */
type Findings<K extends PartKind> = Omit<
  ReportPart<K>,
  keyof Provenance | 'total'
>;

export type PartBuilder<K extends PartKind> = {
  /** The sources that `summary.count` depends on. */
  mainSources: SourceInfo[];
  /** Local copies of its own, beyond those that its datasets describe. */
  copies?: CopyPlan[];
  build(inquiry: Inquiry, site: Site): Promise<Findings<K>>;
};
