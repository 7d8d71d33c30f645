export const record = (id, fields = {}) => ({
  id,
  datasetId: 'wvxf-dwi5',
  kind: 'violations',
  title: `Fault ${id}`,
  address: '409 Marlow Street',
  date: '2027-01-05T00:00:00-05:00',
  listedThrough: '2027-01-05',
  distanceM: 40,
  ...fields,
});

/** A record may be given by its id alone. */
export const feed = (records, fields = {}) => ({
  key: 'housingViolations',
  category: 'violations',
  name: 'Housing code violations',
  status: 'complete',
  resumeFrom: '2026-12-15',
  records: records.map(each =>
    typeof each === 'string' ? record(each) : each,
  ),
  ...fields,
});

export const numbered = (count, prefix = '') =>
  Array.from({length: count}, (_, index) => `${prefix}${index}`);
