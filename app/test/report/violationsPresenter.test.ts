import {presentSection} from '../../components/report/model/presentSection';
import {violationRow} from '../../components/report/violations/violationRow';
import {part, READER, source} from '../support/fixtures';

const CLEAN_HISTORY = {
  complaints: {
    period: {from: '2026-01-06', to: '2027-01-05'},
    count: 0,
    openCount: 0,
    byType: [],
    winters: [],
  },
  bedbugs: [],
  vacateOrders: [],
  courtCases: [],
  evictions: {count: 0, byYear: []},
  registrations: [],
  publicHousingViolations: {count: 0, immediate: 0, byTopic: []},
  isPublicHousing: false,
};
const TWELVE_OPEN = {
  count: 12,
  closedCount: 5,
  byHazard: {immediate: 2, hazardous: 10, minor: 0, unrated: 0},
};
const ONE_DOWN = [source('Housing', {status: 'error'}), source('Summonses')];

const present = ({summary, history, ...fields} = {}) =>
  presentSection(
    'violations',
    part({
      match: 'building',
      unpublished: [],
      summary: {
        count: 0,
        closedCount: 0,
        byHazard: {},
        byTopic: [],
        ...summary,
      },
      history: {...CLEAN_HISTORY, ...history},
      ...fields,
    }),
    READER,
  );

const lines = ({blocks}) =>
  Object.fromEntries(
    blocks.flatMap(({rows = [], facts = []}) => [
      ...rows.map(({title, subtitle}) => [title, subtitle]),
      ...facts.map(({label, value}) => [label, value]),
    ]),
  );

test('it leads with the open count and the worst class', () => {
  const view = present({summary: TWELVE_OPEN, homes: 8});
  expect(view.line).toBe('12 open violations, 2 immediately hazardous');
  expect(view.detail).toBe(
    '2 are immediately hazardous. 5 closed violations are on file.',
  );
  expect(lines(view)['Open per home']).toBe('1.5');
});

test('the top rows do not repeat one order while others are as serious', () => {
  const items = [
    ['Lead', 'immediate'],
    ['Lead', 'immediate'],
    ['Lead', 'immediate'],
    ['Mice', 'immediate'],
    ['Paint', 'minor'],
  ].map(([title, hazard]) => ({title, hazard, status: 'open'}));
  const {rows} = present({summary: TWELVE_OPEN, items}).blocks.find(
    ({heading}) => heading === 'Most serious',
  );
  expect(rows.map(({title}) => title)).toEqual(['Lead', 'Mice', 'Lead']);
});

test('a small rate per home is never rounded to zero', () => {
  expect(
    lines(present({summary: TWELVE_OPEN, homes: 900}))['Open per home'],
  ).toBe('Under 0.1');
});

test('with a main source down, every figure is a lower limit', () => {
  const view = present({summary: TWELVE_OPEN, homes: 8, sources: ONE_DOWN});
  expect(view.detail).toBe(
    'At least 2 are immediately hazardous. At least 5 closed violations are on file.',
  );
  expect(lines(view)['Open per home']).toBe('At least 1.5');
});

test('with a main source empty, every figure is a lower limit too', () => {
  const view = present({summary: TWELVE_OPEN, unpublished: ['Housing']});
  expect(view.line).toBe(
    'At least 12 open violations, at least 2 immediately hazardous (missing: Housing)',
  );
  expect(view.blocks.map(({heading}) => heading)).toContain(
    'By hazard (incomplete)',
  );
});

test.each([
  [{}, 'No open violations'],
  [{match: 'lot'}, 'No open violations, counting the whole lot'],
  [
    {match: 'distance', summary: {count: 1}},
    '1 open violation, counting all buildings within 100\u00a0ft',
  ],
  [
    {unassigned: 16},
    'No open violations name this building, but the lot has 16 that may be this building’s',
  ],
  [
    {history: {vacateOrders: undefined}},
    'No open violations, but vacate orders could not be checked',
  ],
  [
    {unpublished: ['Summonses'], history: {isPublicHousing: true}},
    'Not published yet (missing: Summonses)',
  ],
])('the line of %j stands alone', (fields, line) => {
  expect(present(fields).line).toBe(line);
});

test('the four kinds of nothing differ', () => {
  const views = [
    present(),
    present({unpublished: ['Housing']}),
    present({history: {isPublicHousing: true}}),
    present({sources: ONE_DOWN}),
  ];
  expect(views.map(({outcome}) => outcome)).toEqual([
    'none',
    'unpublished',
    'uncovered',
    'unchecked',
  ]);
});

test('public housing never reads as clean', () => {
  const history = {isPublicHousing: true};
  expect(lines(present({history}))).toMatchObject({
    'Public housing violations': 'None from court-ordered inspections',
    'Tenant complaints': 'Not covered for public housing',
  });
  expect(present({history, summary: {count: 1}}).line).toMatch(
    /public housing/,
  );
  expect(present({history: {isPublicHousing: undefined}}).line).toMatch(
    /could not be checked/,
  );
});

test.each([
  ['complaints', 'Tenant complaints', 'None in 12 months'],
  ['bedbugs', 'Bedbugs', 'No report on file'],
  ['vacateOrders', 'Vacate orders', 'None found'],
  ['courtCases', 'Housing court cases', 'None found'],
  ['evictions', 'Evictions', 'None found since 2017'],
  ['registrations', 'Registration', 'None found'],
])('%s tells none, unpublished and failed apart', (name, title, none) => {
  const line = extra => lines(present({history: {[name]: extra}}))[title];
  expect([CLEAN_HISTORY[name], 'unpublished', undefined].map(line)).toEqual([
    none,
    'Not published yet',
    'Could not be checked',
  ]);
});

test('only a vacate order in force is a warning, even with a main source down', () => {
  const order = {
    homes: 2,
    reason: 'Fire damage',
    date: '2026-11-26T00:00:00-05:00',
  };
  const warning = inForce =>
    present({sources: ONE_DOWN, history: {vacateOrders: [{...order, inForce}]}})
      .warning;
  expect(warning(true)).toBe(
    'A vacate order is in force. The city has barred people from living in 2 homes since Nov 26, 2026 (fire damage).',
  );
  expect(warning(false)).toBeUndefined();
  expect(present({history: {vacateOrders: [{inForce: true}]}}).line).toBe(
    'No open violations, but a vacate order is in force',
  );
});

test.each([
  ['building', 'This building'],
  ['lot', 'The whole lot'],
  ['distance', 'Within 100\u00a0ft'],
])('it says that the match was by %s', (match, words) => {
  expect(present({match}).scope).toContain(words);
});

test.each([
  ['2027-01-06T00:00:00-05:00', 'Open less than a day · Jan 6, 2027'],
  ['2026-11-20T00:00:00-05:00', 'Open 1 month · Nov 20, 2026'],
  ['2024-02-01T00:00:00-05:00', 'Open 2 years · Feb 1, 2024'],
  [undefined, 'Open · Date not given'],
])('a violation of %s says how long it has been open', (date, meta) => {
  expect(
    violationRow({status: 'open', hazard: 'minor', date}, READER).meta,
  ).toBe(meta);
});
