import {presentOverview} from '../../components/report/overview/presentOverview';
import {part} from '../support/fixtures';

const LOT = {yearBuilt: 1927, floors: 2.5, homes: 1, buildings: 1};
const view = lot => presentOverview(part({lot, neighborhood: 'Astoria'}));
const tiles = ({facts}) => facts.map(({label, value}) => `${value} ${label}`);

test('a lot with one building needs no note', () => {
  const shown = view(LOT);
  expect(tiles(shown)).toEqual(['1927 Year built', '2.5 Floors', '1 Home']);
  expect(shown).toMatchObject({neighborhood: 'Astoria', note: undefined});
});

test('a whole lot’s figures are not passed off as one building’s', () => {
  const shown = view({
    ...LOT,
    floors: 14,
    homes: 1200,
    buildings: 9,
    publicHousing: true,
  });
  expect(tiles(shown)).toEqual([
    '1927 Year built',
    'Up to 14 Floors',
    '1,200 Homes on lot',
  ]);
  expect(shown.note).toMatch(
    /whole lot, which has 9 buildings.*Housing Authority/,
  );
});

test('no homes, no such lot and a failure each have their own words', () => {
  expect(view({homes: 0})).toMatchObject({
    facts: [],
    note: expect.stringMatching(/no homes/),
  });
  expect(view(null).note).toMatch(/matches no lot/);
  expect(view(undefined).note).toMatch(/could not be checked/);
  expect(presentOverview().note).toMatch(/could not be checked/);
});
