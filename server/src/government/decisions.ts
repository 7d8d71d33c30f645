import {newestFirst, uniqueBy} from '../common/collections.ts';
import {
  cityRecord,
  ruleItem,
  ruleNotices,
} from '../datasets/city-record.source.ts';
import {landUse, projectItem} from '../datasets/land-use.source.ts';
import type {Inquiry} from '../reading/inquiry.ts';
import {latestWindow} from '../reading/latest-window.ts';
import type {Located} from './area.ts';
import {areaOfNotice, areaOfProject} from './named-areas.ts';

/** Agency rules and land use applications, newest first. */
export async function recentDecisions(inquiry: Inquiry): Promise<Located[]> {
  const [rules = [], projects = []] = await Promise.all([
    latestWindow(inquiry, cityRecord, ruleNotices),
    latestWindow(inquiry, landUse, {columns: landUse.columns}),
  ]);
  const all = [
    ...rules.map(ruleItem).map(item => ({item, area: areaOfNotice(item)})),
    ...projects.map(row => ({
      item: projectItem(row),
      area: areaOfProject(row.borough, row.community_district),
    })),
  ];
  return uniqueBy(
    all.sort((a, b) => newestFirst(a.item, b.item)),
    ({item}) => item.id,
  );
}
