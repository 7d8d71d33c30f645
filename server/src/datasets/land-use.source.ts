import type {GovItem} from '@city/contract';
import {toInstant} from '../common/calendar.ts';
import {required, text, timestamp} from '../sources/column-types.ts';
import {defineDataset} from '../sources/dataset.ts';
import {columns, type RowOf} from '../sources/soql.ts';
import {noticeTitle} from './notice-title.ts';

// The applicant and the brief may name private people. `cc_district` runs its numbers together.
const column = columns({
  project_id: required(text),
  project_name: text,
  public_status: text,
  project_status: text,
  borough: text,
  community_district: text,
  current_milestone: text,
  current_milestone_date: required(timestamp),
});

export const landUse = defineDataset({
  id: 'hgx4-8ukb',
  name: 'Land use applications',
  publisher: 'Department of City Planning',
  use: 'Rezonings and other land use applications, by community district',
  cadence: 'Monthly',
  columns: column,
  date: column.current_milestone_date,
});

type Project = RowOf<typeof column>;

/** No column gives the final outcome, so a finished review is never called an approval. */
const FINISHED = 'Review finished';

/** The first that fits is the project's stage. */
const STAGES: [keyof Project, RegExp, string][] = [
  ['project_status', /^Withdrawn/, 'Withdrawn'],
  ['project_status', /^Terminated|Closed/, 'Closed'],
  ['project_status', /Hold/, 'On hold'],
  ['project_status', /^Complete/, FINISHED],
  ['current_milestone', /Project Completed/, FINISHED],
  ['current_milestone', /City Council Review/, 'With the City Council'],
  ['current_milestone', /Borough President/, 'With the borough president'],
  ['current_milestone', /Community Board/, 'With the community board'],
  ['public_status', /^Completed/, FINISHED],
  ['public_status', /^In Public Review/, 'In public review'],
  ['public_status', /^Noticed/, 'Review announced'],
  ['public_status', /^Filed/, 'Application filed'],
];

export function projectItem(row: Project): GovItem {
  const stage = STAGES.find(([name, sign]) => sign.test(row[name] ?? ''))?.[2];
  return {
    id: `land-use-${row.project_id}`,
    type: stage === FINISHED ? 'decision' : 'policy',
    title: noticeTitle(row.project_name ?? '') || 'Land use application',
    body: stage,
    agency: 'City Planning',
    date: toInstant(row.current_milestone_date),
    sourceUrl: `https://zap.planning.nyc.gov/projects/${encodeURIComponent(row.project_id)}`,
  };
}
