import {findNews} from '../../notifications/findNews';
import {feed, record} from './feeds';

/** An area that is checked again with each call, which gives the new ids. */
function watch() {
  const check = (feeds, radiusM = 150) => {
    Object.assign(
      check,
      findNews(check.baselines ?? {}, [feeds].flat(), radiusM),
    );
    return check.news.map(each => each.record.id);
  };
  return check;
}

const far = id => record(id, {distanceM: 300});
const requests = records =>
  feed(records, {key: 'requests', category: 'complaints311'});
const streets = records =>
  feed(records, {key: 'streetRequests', category: 'streetConditions'});

test('the first check only sets the baseline, and then an unseen id is new once', () => {
  const check = watch();
  expect(check(feed(['a']))).toEqual([]);
  expect(check(feed(['a', 'b']))).toEqual(['b']);
  expect(check(feed(['a', 'b']))).toEqual([]);
});

test('a record that is published late is new, though older than the others', () => {
  const check = watch();
  check(feed(['a']));
  expect(
    check(feed(['a', record('late', {listedThrough: '2026-12-15'})])),
  ).toEqual(['late']);
});

test('a record that vanishes and returns is new only once', () => {
  const check = watch();
  expect([[], ['a'], [], ['a']].flatMap(ids => check(feed(ids)))).toEqual([
    'a',
  ]);
});

test('widening sets the baseline of the new ring, and misses nothing in the old circle', () => {
  const check = watch();
  check(feed([]));
  expect(check(feed(['near', far('old')]), 500)).toEqual(['near']);
  expect(check(feed(['near', far('old'), far('new')]), 500)).toEqual(['new']);
});

test('a ring that was dropped and taken up again gets a new baseline', () => {
  const check = watch();
  check(feed([]), 500);
  check(feed([]), 150);
  expect(check(feed([far('meanwhile')]), 500)).toEqual([]);
});

test('a new category only sets its baseline, also when it was watched before', () => {
  const check = watch();
  check([feed([]), requests([])]);
  check(feed([]));
  expect(check([feed(['a']), requests(['noise'])])).toEqual(['a']);
});

test.each(['failed', 'cut', 'unpublished'])(
  'an answer that is %s sets no baseline',
  status => {
    const check = watch();
    check(feed([], {status}));
    expect(check(feed(['a', 'b']))).toEqual([]);
    check(feed([], {status}), 500);
    expect(check(feed([far('old')]), 500)).toEqual([]);
  },
);

test('a source that fails loses nothing, and holds up no other', () => {
  const check = watch();
  check([feed(['a']), requests([])]);
  const failed = feed([], {status: 'failed', resumeFrom: '2027-02-01'});
  expect(check([failed, requests(['noise'])])).toEqual(['noise']);
  expect(check([feed(['a', 'b']), requests(['noise'])])).toEqual(['b']);
});

test('what is new in a cut answer is new once', () => {
  const check = watch();
  check(feed(['a']));
  expect(check(feed(['b'], {status: 'cut'}))).toEqual(['b']);
  expect(check(feed(['a', 'b', 'c']))).toEqual(['c']);
});

test('a record in two categories is new once, in the first', () => {
  const check = watch();
  check([streets([]), requests([])]);
  check([streets(['pothole']), requests(['pothole'])]);
  expect(check.news.map(({category}) => category)).toEqual([
    'streetConditions',
  ]);
});

test('a violation that reaches a second dataset later is not new again', () => {
  const check = watch();
  const [first, second] = ['x', 'y'].map(id => record(id, {commonId: 'dob-1'}));
  check([feed([]), feed([], {key: 'other'})]);
  expect(check([feed([first]), feed([], {key: 'other'})])).toEqual(['x']);
  expect(check([feed([first]), feed([second], {key: 'other'})])).toEqual([]);
});

test('an id is forgotten once its feed has moved past it, and is never new again', () => {
  const check = watch();
  const closure = record('closure', {listedThrough: '2027-06-01'});
  check(feed(['a', closure]));
  check(feed([], {resumeFrom: '2027-01-06'}));
  expect(Object.keys(check.baselines.housingViolations.seen)).toEqual([
    'closure',
  ]);
  expect([1, 2].flatMap(() => check(feed(['a', closure])))).toEqual([]);
});
