import {
  presentList,
  presentSection,
} from '../../components/report/model/presentSection';
import {part, READER, source} from '../support/fixtures';

const RESULTS = [
  {measure: 'reading', year: 2024, percent: 85, similarPercent: 70},
  {measure: 'math', year: 2024, percent: 88},
  {measure: 'attendance', year: 2023, percent: 96, similarPercent: 93},
];

const school = (dbn, fields = {}) => ({
  id: dbn,
  dbn,
  title: `P.S. ${dbn}`,
  status: 'zoned',
  levels: ['elementary'],
  results: RESULTS,
  ...fields,
});
const zoned = (...dbns) => ({type: 'zoned', dbns});
const without = (type, fields = {}) => ({type, dbns: [], ...fields});

const schools = (elementary, items, fields = {}) =>
  part({
    items,
    zones: {
      elementary,
      middle: without('choice', {district: '15'}),
      high: without('choice'),
    },
    zoneYear: 2024,
    directoryYear: 2019,
    nearby: {radiusM: 800, published: true},
    ...fields,
  });
const view = (...given) => presentSection('schools', schools(...given), READER);
const textUnder = ({blocks}, title) =>
  blocks.find(({heading}) => heading?.startsWith(title)).text;
const figures = ({blocks}) => blocks.find(({type}) => type === 'facts').facts;

test('the zoned school leads, with each figure beside its comparison and year', () => {
  const shown = view(zoned('1'), [school('1')]);
  expect(shown.line).toBe(
    'Zoned for P.S. 1, 85% at grade level in reading and 88% in math (2024–25)',
  );
  expect(shown.scope).toBe('Zones for the 2024–25 school year');
  expect(figures(shown).map(({value, note}) => [value, note])).toEqual([
    ['85%', 'Similar schools: 70% · 2024–25'],
    ['88%', '2024–25'],
    ['96%', 'Similar schools: 93% · 2023–24'],
  ]);
  expect(textUnder(shown, 'Other schools')).toBe('None found.');
});

test('the summary never puts one year on figures from two', () => {
  const results = [RESULTS[0], {...RESULTS[1], year: 2022}];
  expect(view(zoned('1'), [school('1', {results})]).line).toBe(
    'Zoned for P.S. 1, 85% at grade level in reading (2024–25)',
  );
});

test('results that are unpublished and unchecked read differently', () => {
  const valueFor = results =>
    figures(view(zoned('1'), [school('1', {results})]))[0].value;
  expect(valueFor([])).toBe('None published');
  expect(valueFor(undefined)).toBe('Could not be checked');
});

test('a shared zone names its schools and quotes the city', () => {
  const shown = view(
    {...zoned('1', '2'), remarks: 'Grade K is zoned to PS 1.'},
    [school('1'), school('2')],
  );
  expect(shown.line).toBe('In a zone shared by P.S. 1 and P.S. 2');
  expect(shown.blocks[1].text).toMatch(
    /depend on grade.*“Grade K is zoned to PS 1.”/,
  );
});

test('choice districts are explained', () => {
  const shown = view(
    without('choice', {
      district: '7',
      remarks: 'Northern Priority Area. District 7 is a choice district.',
    }),
    [school('1', {status: 'nearby'})],
  );
  expect(shown.line).toBe(
    'No zoned elementary school, families apply across District 7',
  );
  expect(textUnder(shown, 'Elementary')).toMatch(
    /District 7.*Northern Priority Area/,
  );
  expect(textUnder(shown, 'High')).toMatch(/across the city/);
});

test('a failure never reads as no zoned school or none nearby', () => {
  const failed = {
    nearby: undefined,
    sources: [source('Zones', {status: 'error'})],
  };
  const shown = view(undefined, [school('1')], failed);
  expect(shown.headline).toBe('The elementary zone could not be checked');
  expect(textUnder(shown, 'Nearby')).toMatch(/could not be checked/);
  expect(view(undefined, [], failed).outcome).toBe('unchecked');
});

test.each(['unpublished', 'uncovered'])('a zone map can be %s', type => {
  expect(view(without(type), []).outcome).toBe(type);
});

test('the full list filters by zone, level and type', () => {
  const charter = school('2', {
    status: 'nearby',
    levels: ['middle', 'high'],
    schoolType: 'Charter',
  });
  const {rows} = presentList(
    'schools',
    schools(zoned('1'), [school('1'), charter]),
    READER,
  );
  expect(rows.map(({tags}) => tags)).toEqual([
    ['Zoned', 'Elementary school'],
    ['Middle school', 'High school', 'Charter'],
  ]);
});
