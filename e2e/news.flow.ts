import {expect, test} from './support/fixtures.ts';
import {button, openApp, seriousAccessFaults} from './support/steps.ts';
import {catchNewTabs, openTab} from './support/tabs.ts';

test('Home has the latest three stories, and News has them all, offline too', async ({
  page,
  context,
  city,
}) => {
  const opened = await catchNewTabs(page);
  await openApp(page, city);
  await expect(
    page.getByRole('region', {name: 'Latest news'}).getByRole('link'),
  ).toHaveText([
    /Mayor’s Office/,
    /Tenants’ Right.*City Council/,
    /Comptroller/,
  ]);

  await openTab(page, 'News');
  const feed = page.getByTestId('feed-news');
  await expect(feed.getByRole('link')).toHaveCount(12);
  await feed.getByRole('link', {name: /Right to Repairs/}).click();
  expect(await opened()).toEqual(['https://council.nyc.gov/press/?sample=0']);
  expect(await seriousAccessFaults(page)).toEqual([]);

  await context.setOffline(true);
  await button(feed, 'Refresh the news').click();
  await expect(feed).toContainText('Offline — showing data from');
  await expect(feed.getByRole('link')).toHaveCount(12);
});

test('failed feeds are named, and come back one by one', async ({
  page,
  launchOwn,
}) => {
  const city = await launchOwn({faults: {'*': {status: 403}}});
  await openApp(page, city);
  await openTab(page, 'News');
  const feed = page.getByTestId('feed-news');
  await expect(feed).toContainText('The news could not be loaded');

  city.portal.faults['council-news'] = {};
  await button(feed, 'Retry').click();
  await expect(feed).toContainText(
    'Could not be checked: Mayor’s Office; Comptroller.',
  );
  await expect(feed.getByRole('link')).toHaveCount(4);

  Object.assign(city.portal.faults, {'mayor-news': {}, 'comptroller-news': {}});
  await button(feed, 'Refresh the news').click();
  await expect(feed.getByRole('link')).toHaveCount(12);
  await expect(feed).not.toContainText('Could not be checked');
});
