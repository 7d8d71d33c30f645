import {dueAreas} from '../../notifications/dueAreas';
import {raiseAlerts} from '../../notifications/raiseAlerts';
import {numbered, record} from './feeds';

const NOON = new Date(2027, 0, 6, 12).getTime();
const HOUR = 3600_000;

const news = count =>
  numbered(count).map(id => ({category: 'violations', record: record(id)}));
const stored = raised =>
  raised.map(({content}, id) => ({
    ...content,
    id: `alert-${id}`,
    receivedAt: NOON,
  }));
const titles = raised => raised.map(({content}) => content.title);

test('ten records are ten alerts, and more add one summary', () => {
  expect(titles(raiseAlerts(news(10), [], NOON))).toEqual(
    numbered(10, 'Fault '),
  );
  expect(titles(raiseAlerts(news(11), [], NOON)).slice(9)).toEqual([
    'Fault 9',
    '1 more new record',
  ]);
});

test('the ten are counted across a day’s checks, and start again the next day', () => {
  const history = stored(raiseAlerts(news(9), [], NOON));
  expect(titles(raiseAlerts(news(3), history, NOON + 11 * HOUR))).toEqual([
    'Fault 0',
    '2 more new records',
  ]);
  expect(titles(raiseAlerts(news(3), history, NOON + 12 * HOUR))).toEqual(
    numbered(3, 'Fault '),
  );
});

test('later records join the day’s summary, which counts more than it lists', () => {
  const history = stored(raiseAlerts(news(12), [], NOON));
  const raised = raiseAlerts(news(150), history, NOON + HOUR);
  expect(raised).toMatchObject([
    {id: 'alert-10', content: {title: '152 more new records'}},
  ]);
  expect(raised[0].content.records).toHaveLength(100);
});

test('a police release is dated', () => {
  const release = record('release', {
    title: '42 crimes reported',
    period: {from: '2026-07-03', to: '2026-09-30'},
  });
  expect(
    titles(raiseAlerts([{category: 'crime', record: release}], [], NOON)),
  ).toEqual(['42 crimes reported, Jul 3 to Sep 30, 2026']);
});

test('an area is due after an hour, unless it is off, and the longest waiting goes first', () => {
  const area = (id, ago, enabled = true) => ({
    id,
    enabled,
    askedAt: NOON - ago,
  });
  const areas = [
    area('recent', HOUR - 1),
    area('due', HOUR),
    area('off', 9 * HOUR, false),
    area('overdue', 5 * HOUR),
    area('clock set back', -48 * HOUR),
  ];
  expect(dueAreas(areas, NOON).map(({id}) => id)).toEqual([
    'overdue',
    'due',
    'clock set back',
  ]);
});
