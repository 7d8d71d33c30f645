import {
  SPARKLINE,
  sparklineShape,
} from '../../components/report/model/sparkline';

const shapeOf = (...values) =>
  sparklineShape(
    values.map(value =>
      typeof value === 'string'
        ? {label: 'March 2026', value: null, gap: value}
        : {label: 'March 2026', value},
    ),
    values.length * 27,
  );
const texts = captions => captions.map(({text}) => text);

test('a zero sits on the baseline, and a gap breaks the line', () => {
  const {path, dots, baseline, gaps} = shapeOf(0, 5, 'Not published yet', 2);
  expect(path.replace(/[^ML]/g, '')).toBe('MLM');
  expect([dots.length, dots[0].y, gaps.length]).toEqual([3, baseline, 1]);
});

test('each kind of gap has its own band, with its words where they fit', () => {
  const {gaps, labels} = shapeOf(
    'Could not be checked',
    ...Array(3).fill('Not published yet'),
  );
  expect(gaps).toHaveLength(2);
  expect(texts(labels)).toEqual([
    ...Array(4).fill('Mar'),
    'Not published',
    'yet',
  ]);
});

test('figures are short, and stay between the top and the baseline', () => {
  const {values, baseline} = shapeOf(999, 0, 1240, 23_600, 9960, 23_000);
  expect(texts(values)).toEqual(['999', '0', '1.2k', '24k', '10k', '23k']);
  expect(
    values.filter(({y}) => y < SPARKLINE.fontSize || y > baseline),
  ).toEqual([]);
});
