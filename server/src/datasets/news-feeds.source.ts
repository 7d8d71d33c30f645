import {formatISO} from 'date-fns/formatISO';
import {parse} from 'date-fns/parse';
import {z} from 'zod';
import {defineFeed, type Feed} from '../sources/feed.ts';

const STORIES = 20;
const NYC_GOV = 'https://www.nyc.gov';

const articleSchema = z
  .object({
    title: z.string(),
    link: z
      .string()
      .min(1)
      .transform(link => (link.startsWith('/') ? NYC_GOV + link : link)),
    articleDate: z
      .string()
      .transform(day => parse(day.trim(), 'MMMM d, yyyy', 0))
      .pipe(z.date()),
  })
  .transform(({title, link, articleDate}) => ({
    titleHtml: title,
    // With its extension, the address redirects to a host inside the city's network.
    url: link.replace(/\.html(?=$|[?#])/, ''),
    time: formatISO(articleDate).slice(0, 19),
  }));

const postSchema = z
  .object({
    title: z.object({rendered: z.string()}),
    link: z.string(),
    date: z.iso.datetime({local: true}),
  })
  .transform(({title, link, date}) => ({
    titleHtml: title.rendered,
    url: link,
    time: date.slice(0, 19),
  }));

const wordPressFeed = (
  id: string,
  name: string,
  publisher: string,
  url: string,
): Feed =>
  defineFeed(
    {id, name, publisher, url, use: 'Announcements, shown as news'},
    {
      url: `${url}wp-json/wp/v2/posts?per_page=${STORIES}&_fields=date,link,title`,
      list: z.array(z.unknown()),
      story: postSchema,
    },
  );

export const NEWS_FEEDS: Feed[] = [
  defineFeed(
    {
      id: 'mayor-news',
      name: 'Mayor’s Office',
      publisher: 'Office of the Mayor',
      url: `${NYC_GOV}/mayors-office/news`,
      use: 'Press releases and executive orders, shown as news',
    },
    {
      url: `${NYC_GOV}/bin/nyc/articlesearch.json?pageSize=${STORIES}&currentPage=1&types=press-releases,executive-orders`,
      list: z
        .object({results: z.array(z.unknown())})
        .transform(({results}) => results),
      story: articleSchema,
    },
  ),
  wordPressFeed(
    'council-news',
    'City Council',
    'New York City Council',
    'https://council.nyc.gov/press/',
  ),
  wordPressFeed(
    'comptroller-news',
    'Comptroller',
    'Office of the City Comptroller',
    'https://comptroller.nyc.gov/',
  ),
];
