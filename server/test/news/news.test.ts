import assert from 'node:assert/strict';
import {test} from 'node:test';
import {newsSchema} from '@city/contract';
import {ruleRow} from '../../../stand-in/tables/city-record.table.ts';
import {
  mayorArticle,
  wordPressPost,
} from '../../../stand-in/tables/news.table.ts';
import {startApi} from '../support/api.ts';

const api = await startApi({rows: {'dg92-zbpx': [ruleRow('Sheds', 2)]}});
const replying = value => ({body: JSON.stringify(value)});

function news(mayor, council, comptroller, cityRecord?) {
  Object.assign(api.portal.faults, {
    'mayor-news': mayor,
    'council-news': council,
    'comptroller-news': comptroller,
    'dg92-zbpx': cityRecord,
  });
  return api.get('/news');
}

const failed = ({sources}) =>
  sources.filter(({status}) => status === 'error').map(({name}) => name);

// A good reply is cached, so these run from the worst case to the best.
test('with every source down, the answer is an error and not an empty list', async () => {
  const refused = {status: 403};
  const {status, body} = await news(refused, refused, refused, refused);
  assert.deepEqual([status, body.code], [502, 'source-failed']);
});

test('the City Record stands in for feeds that hang, break or change form', async () => {
  const {body} = await news(
    {hang: true},
    {body: '<html>'},
    replying([{headline: 'New form'}]),
  );
  assert.deepEqual(
    newsSchema
      .parse(body)
      .items.map(({title, sourceName}) => [title, sourceName]),
    [['Buildings: Sheds', 'City Record']],
  );
  assert.deepEqual(failed(body), [
    'Mayor’s Office',
    'City Council',
    'Comptroller',
  ]);
});

test('feeds merge newest first, as text with web links, and one fails alone', async () => {
  const post = wordPressPost(
    '<b>Rent</b> &#8220;cap&#8221; &lt;5%<script>x()</script>',
    2,
    'https://council.nyc.gov/a',
  );
  const {body} = await news(
    replying({
      results: [
        mayorArticle('Older', 3, '/news/older.html'),
        mayorArticle('Parks & pools', 1, '/news/newer.html'),
        {...mayorArticle('Undated', 1), articleDate: 'soon'},
      ],
    }),
    replying([
      post,
      post,
      wordPressPost('Not a web link', 1, 'data:text/html,hello'),
      wordPressPost('From the future', -9, 'https://council.nyc.gov/b'),
      wordPressPost(' ', 1, 'https://council.nyc.gov/c'),
    ]),
    {status: 403},
  );
  assert.deepEqual(
    newsSchema.parse(body).items.map(({title, url}) => [title, url]),
    [
      ['Parks & pools', 'https://www.nyc.gov/news/newer'],
      ['Rent “cap” <5%', 'https://council.nyc.gov/a'],
      ['Older', 'https://www.nyc.gov/news/older'],
    ],
  );
  assert.deepEqual(failed(body), ['Comptroller']);
});
