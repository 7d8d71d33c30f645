import {test as base, expect} from '@playwright/test';
import {launch} from '../../stand-in/launch.ts';

export {expect};

export const test = base.extend({
  /** The real server on the sample city, shared by the flows that change neither. */
  city: [
    async ({}, provide) => {
      const city = await launch();
      await city.ready();
      await provide(city);
      await city.stop();
    },
    {scope: 'worker'},
  ],

  /** Starts a server and a city that this flow alone may break or add to. */
  async launchOwn({}, provide) {
    const started = [];
    await provide(async options => {
      started.unshift(await launch(options));
      return started[0];
    });
    await Promise.all(started.map(city => city.stop()));
  },

  /** Every flow also fails on an uncaught error, or on a request to any origin but the app's. */
  async page({page}, provide) {
    const errors = [];
    const origins = new Set();
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'request',
      request =>
        request.url().startsWith('http') &&
        origins.add(new URL(request.url()).origin),
    );
    await provide(page);
    expect(errors).toEqual([]);
    expect([...origins].slice(1)).toEqual([]);
  },
});
