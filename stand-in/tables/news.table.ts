import {format, parseISO} from 'date-fns';
import {daysAgo} from '../city/days.ts';
import type {Publication} from '../portal/table.ts';

export const mayorArticle = (
  title: string,
  age: number,
  link = `/mayors-office/news.html?sample=${age}`,
): object => ({
  title,
  link,
  articleDate: format(parseISO(daysAgo(age)), 'MMMM d, yyyy'),
  articleDesc: null,
});

export const wordPressPost = (
  title: string,
  age: number,
  link: string,
): object => ({
  date: `${daysAgo(age)}T11:30:00`,
  link,
  title: {rendered: title},
});

export const mayorNews: Publication = {
  id: 'mayor-news',
  path: '/bin/nyc/articlesearch.json',
  contentType: 'application/json',
  body: () =>
    JSON.stringify({
      results: [
        'City Opens Applications for 1,200 Affordable Homes',
        'Forty More Schoolyards Will Stay Open on Weekends',
        'Safer Crossings Are Coming to 300 Intersections',
        'Executive Order Speeds the Removal of Sidewalk Sheds',
        'Libraries Add Sunday Hours in Every Borough',
      ].map((title, index) => mayorArticle(title, 3 * index)),
    }),
};

const wordPress = (
  id: string,
  site: string,
  newestAge: number,
  titles: string[],
): Publication => ({
  id,
  path: `${new URL(site).pathname}wp-json/wp/v2/posts`,
  contentType: 'application/json',
  body: () =>
    JSON.stringify(
      titles.map((title, index) =>
        wordPressPost(title, newestAge + 3 * index, `${site}?sample=${index}`),
      ),
    ),
});

export const wordPressNews: Publication[] = [
  wordPress('council-news', 'https://council.nyc.gov/press/', 1, [
    'Council Votes to Strengthen Tenants&#8217; Right to Repairs',
    'Neighbors Can Now Vote on Park &amp; School Projects',
    'Council Hearing Examines Slow Bus Routes',
    'Council Passes a Plan for More Public Restrooms',
  ]),
  wordPress('comptroller-news', 'https://comptroller.nyc.gov/', 2, [
    'Audit Finds Long Waits for Elevator Repairs',
    'New Report Tracks Rents and Wages by Neighborhood',
    'Building Workers Recover $2 Million in Unpaid Wages',
  ]),
];
