import {
  presentList,
  presentSection,
} from '../../components/report/model/presentSection';
import {part, READER} from '../support/fixtures';

const seat = (office, title, district, fields = {}) => ({
  id: office,
  office,
  title,
  district,
  contactUrl: `https://example.gov/${office}`,
  ...fields,
});

const items = [
  seat('council', 'City Council District 39', '39', {
    name: 'Sample Member',
    termEnds: '2029-12-31',
  }),
  seat('mayor', 'Mayor', 'New York City', {unnamed: 'unconfirmed'}),
  seat('assembly', 'State Assembly District 52', '52'),
  seat('congress', 'U.S. House District 10', '10', {unnamed: 'vacant'}),
  seat('usSenate', 'U.S. Senate', 'New York', {unnamed: 'unchecked'}),
];
const view = fields => presentSection('representatives', part(fields), READER);

test('each office without a name says why', () => {
  const {headline, blocks} = view({items});
  expect(headline).toBe('In City Council District 39');
  expect(
    blocks
      .flatMap(({facts = []}) => facts)
      .map(({label, value}) => [label, value]),
  ).toEqual([
    ['Mayor', 'Name not confirmed'],
    ['State Assembly', 'District 52'],
    ['U.S. House District 10', 'Seat is vacant'],
    ['U.S. Senate', 'Name could not be checked'],
  ]);
});

test('every row opens its official page', () => {
  const {rows} = presentList('representatives', part({items}), READER);
  expect(rows.map(({link}) => link.url)).toEqual(
    items.map(({contactUrl}) => contactUrl),
  );
  expect(rows[0]).toMatchObject({
    title: 'Sample Member',
    subtitle: 'City Council District 39',
    tags: ['Local'],
  });
  expect(rows[0].details).toContainEqual({
    label: 'Term ends',
    value: 'Dec 31, 2029',
  });
});

test.each(['unpublished', 'uncovered'])('the maps can be %s', unmapped => {
  expect(view({items: [items[1]], unmapped}).outcome).toBe(unmapped);
});

test('a park is said to have no board', () => {
  expect(view({items, boardless: true}).blocks[1].text).toMatch(
    /no community board/,
  );
});
