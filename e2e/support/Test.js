import {test as base, expect} from '@playwright/test';
import {RELAY_PORT} from './Site';

/** Every test also fails on an uncaught error, or on a request to anywhere but the site (and, if allowed, the relay). */
export const test = base.extend({
  relayAllowed: [false, {option: true}],
  watchdog: [
    async ({context, baseURL, relayAllowed}, use) => {
      const allowed = [baseURL, 'data:', 'blob:', ...(relayAllowed ? [`http://127.0.0.1:${RELAY_PORT}/`] : [])];
      const faults = [];
      context.on(
        'request',
        (request) => allowed.some((start) => request.url().startsWith(start)) || faults.push(request.url()),
      );
      context.on('weberror', (failure) => faults.push(failure.error().message));
      await use();
      expect(faults).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
