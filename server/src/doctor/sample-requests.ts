import {ALERT_CATEGORIES, LAYER_KEYS, PART_KINDS} from '@city/contract';

// The Empire State Building.
const POINT = 'lat=40.748441&lon=-73.985664';
const LOT = `${POINT}&bbl=1008350041`;
const BUILDING = `${LOT}&bin=1015862`;
const BOX = 'south=40.746&west=-73.989&north=40.751&east=-73.983';

/** One of each kind of request, in rounds that are sent together. */
export const SAMPLE_REQUESTS: string[][] = [
  ['/geocode?q=350+5th+Avenue', `/geocode/reverse?${POINT}`],
  ...[BUILDING, LOT, POINT].map(site =>
    PART_KINDS.map(kind => `/report/${kind}?${site}`),
  ),
  LAYER_KEYS.map(key => `/layers/${key}?${BOX}&window=30d`),
  [
    '/outlines',
    '/news',
    `/government/hearings?${POINT}`,
    `/government/decisions?${POINT}`,
    `/alerts?${POINT}&radiusM=150&categories=${ALERT_CATEGORIES}`,
  ],
];
