import assert from 'node:assert/strict';
import {test} from 'node:test';
import {NEIGHBOURHOODS} from '../../../stand-in/city/neighbourhoods.ts';
import {moved, rectangle} from '../../../stand-in/city/shapes.ts';
import {qualityRow, schoolRow} from '../../../stand-in/tables/schools.table.ts';
import {readGrades} from '../../src/datasets/school-grades.ts';
import {startApi} from '../support/api.ts';

const [ELEMENTARY, MIDDLE, HIGH] = ['cmjf-yawu', 't26j-jbq7', 'ruu9-egea'];
const [LOCATIONS, QUALITY] = ['wg9x-4ke6', 'dnpx-dfnc'];
const [home, shared, choice, park] = NEIGHBOURHOODS.map(
  ({centre}) => centre,
).filter((_, index) => index % 3 === 0);
const zone = (centre, dbn, remarks) => ({
  the_geom: rectangle(centre, 200, 200),
  dbn,
  remarks,
});
const east = metres => moved(home, metres, 0);

const rows = {
  [ELEMENTARY]: [
    zone(home, '02M001'),
    zone(shared, '10X331, 10X112', 'Grade K is zoned to PS 331.'),
    zone(choice, undefined, 'Elementary School Choice in District 1.'),
    zone(park, undefined, 'Sample Park'),
  ],
  [MIDDLE]: [
    zone(home, '02M001'),
    zone(choice, undefined, 'Zoned to District 15. No zoned school.'),
  ],
  [HIGH]: [
    zone(home, '02M400'),
    zone(choice, undefined, 'Citywide High School Choice'),
  ],
  [LOCATIONS]: [
    schoolRow('02M001', east(500), {primary_address_line_1: '180 7 AVENUE'}),
    schoolRow('02M400', east(2500)),
    schoolRow('02M002', east(300)),
    schoolRow('02M002', east(300)),
    schoolRow('84M003', east(100)),
    schoolRow('02M004', east(790), {
      location_type_description: 'Transfer School',
    }),
    schoolRow('02M005', east(810)),
    schoolRow('02M006', east(50), {status_descriptions: 'Closed'}),
    schoolRow('10X112', {lat: 'NULL', lon: 0}),
    schoolRow('15K007', moved(choice, 1200, 0)),
  ],
  [QUALITY]: [
    qualityRow('02M001', 'attendance_k8_all', 0.956, {
      school_name: 'P.S. 001 Renamed',
    }),
    qualityRow('02M001', 'prof_pct_ela_all', 0.9, {
      school_year: 2023,
      school_name: 'P.S. 001',
    }),
    qualityRow('02M001', 'prof_pct_ela_all', 0.285, {
      comparison_group_average: 0.4,
    }),
    qualityRow('02M001', 'prof_pct_mth_all', undefined),
    qualityRow('02M001', 'prof_pct_mth_all', 0, {school_year: 2023}),
    qualityRow('02M002', 'prof_pct_ela_all', 0.5, {school_year: 2018}),
    ...[
      ['02M400', 'HS'],
      ['02M004', 'HST'],
    ].flatMap(([dbn, report_type]) => [
      qualityRow(dbn, 'grad_pct_4_all', 0.4, {report_type}),
      qualityRow(dbn, 'grad_pct_6_all', 0.6, {report_type}),
    ]),
  ],
};
const api = await startApi({rows});
const listed = ({items}) =>
  items.map(({dbn, status, distanceM}) => [dbn, status, distanceM]);

test('zoned schools come first, however far, then open ones by distance, each once', async () => {
  const part = await api.report('schools', home);
  assert.deepEqual(listed(part), [
    ['02M001', 'zoned', 500],
    ['02M400', 'zoned', 2500],
    ['84M003', 'nearby', 100],
    ['02M002', 'nearby', 300],
    ['02M004', 'nearby', 790],
  ]);
  assert.equal(part.summary.count, 5);
  const [{title, address, sourceUrl}, , charter] = part.items;
  assert.deepEqual(
    [title, address, sourceUrl, charter.schoolType],
    [
      'P.S. 001 Renamed',
      '180 7th Avenue',
      'https://www.schools.nyc.gov/schools/M001',
      'Charter',
    ],
  );
});

test('each figure is the newest reported, with its own year', async () => {
  const {items} = await api.report('schools', home);
  assert.deepEqual(
    items.map(({results}) => results),
    [
      [
        {measure: 'reading', year: 2024, percent: 29, similarPercent: 40},
        {measure: 'math', year: 2023, percent: 0},
        {measure: 'attendance', year: 2024, percent: 96},
      ],
      [{measure: 'graduation', year: 2024, percent: 40}],
      [],
      [],
      [{measure: 'sixYearGraduation', year: 2024, percent: 60}],
    ],
  );
});

test('a shared zone lists all its schools, with or without a location', async () => {
  const part = await api.report('schools', shared);
  assert.deepEqual(listed(part), [
    ['10X331', 'zoned', undefined],
    ['10X112', 'zoned', undefined],
  ]);
  assert.deepEqual(
    part.items.map(({title}) => title),
    ['School 10X331', 'P.S. 112'],
  );
  assert.equal(part.zones.elementary.remarks, 'Grade K is zoned to PS 331.');
});

test('a choice district, a park and a gap in the map are told apart', async () => {
  const {zones} = await api.report('schools', choice);
  assert.deepEqual(
    Object.values(zones).map(({type, district}) => [type, district]),
    [
      ['choice', '1'],
      ['choice', '15'],
      ['choice', undefined],
    ],
  );
  assert.equal(
    (await api.report('schools', park)).zones.elementary.type,
    'unzoned',
  );
  assert.equal(
    (await api.report('schools', east(110))).zones.elementary.type,
    'uncovered',
  );
});

test('the circle is widened where schools are few', async () => {
  const part = await api.report('schools', choice);
  assert.deepEqual(listed(part), [['15K007', 'nearby', 1200]]);
  assert.equal(part.nearby.radiusM, 1600);
});

test('failed sources are absent, and an empty one is unpublished', async () => {
  const down = {status: 404};
  const server = await startApi({
    rows: {...rows, [HIGH]: []},
    faults: {[MIDDLE]: down, [QUALITY]: down, [LOCATIONS]: down},
  });
  const {zones, items, nearby} = await server.report('schools', home);
  assert.deepEqual(
    [zones.middle, zones.high.type, nearby],
    [undefined, 'unpublished', undefined],
  );
  assert.deepEqual(
    items.map(({dbn, results}) => [dbn, results]),
    [['02M001', undefined]],
  );

  server.portal.faults[MIDDLE] = server.portal.faults[LOCATIONS] = undefined;
  const again = await server.report('schools', home);
  assert.deepEqual([again.zones.middle.dbns, again.total], [['02M001'], 4]);
});

test('grades are read as runs', () => {
  for (const [list, grades, levels] of [
    ['PK,0K,01,02,03,04,05,06,SE', 'Pre-K to 6', ['elementary']],
    ['01,05,06,07,08,K', 'K to 1, 5 to 8', ['elementary', 'middle']],
    ['05,06,07,08,09', '5 to 9', ['middle', 'high']],
    ['09', '9', ['high']],
    ['SE', undefined, []],
  ]) {
    assert.deepEqual(readGrades(list), {grades, levels});
  }
});
