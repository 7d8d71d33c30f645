export const ADDRESS = {
  label: '407 Marlow Street, Brooklyn, NY 11216',
  lat: 40.6746,
  lon: -73.9498,
  borough: 'BK',
  bbl: '3012410002',
  bin: '3012412',
};

export const FETCHED_AT = '2027-01-06T09:30:00-05:00';

export const READER = {units: 'imperial', now: Date.parse(FETCHED_AT)};

export const source = (name, fields = {}) => ({
  datasetId: name,
  name,
  url: 'https://data.cityofnewyork.us/d/abcd-1234',
  status: 'ok',
  main: true,
  ...fields,
});

/** A report part with the fields that every part has. */
export const part = ({items = [], ...fields} = {}) => ({
  items,
  total: items.length,
  summary: {count: items.length},
  fetchedAt: FETCHED_AT,
  sources: [source('Main source')],
  sample: false,
  ...fields,
});

export const crimes = count =>
  Array.from({length: count}, (_, index) => ({
    id: `crime-${index}`,
    datasetId: '5uac-w243',
    kind: 'crime',
    title: index % 100 === 99 ? 'Burglary' : 'Petty theft',
    date: '2026-09-01T00:00:00-04:00',
  }));

export const crimePart = (summary, fields = {}) =>
  part({
    items: crimes(Math.min(summary.count, 500)),
    total: summary.count,
    summary: {byType: [], byLevel: [], ...summary},
    period: {from: '2026-07-03', to: '2026-09-30'},
    ...fields,
  });
