import {WINDOW_DAYS, type GovTopic} from '@city/contract';

type Wording = {none: string; noneInDistrict: string; scope: string};

export const TOPICS: Record<GovTopic, Wording> = {
  hearings: {
    none: 'No upcoming hearings are announced',
    noneInDistrict: 'No hearing notice names your district.',
    scope:
      'These are the hearings announced in the City Record, often only two weeks ahead. Most City Council and community board meetings are not in it. Plans change, so confirm before you go.',
  },
  decisions: {
    none: 'No recent decisions',
    noneInDistrict: 'No recent rule or application names your district.',
    scope: `Agency rules and land use applications from the latest ${WINDOW_DAYS} days that each source has published. A finished review is not always an approval.`,
  },
};
