import { expect, test as base } from '@playwright/test';
import { builtDevPage } from '../../../dev/server/allowDevPage';
import { startWorld } from '../../support/world';
import { phoneIn } from './phone';

const ALLOWED = {
  health: 'granted',
  motion: 'granted',
  location: 'granted',
  contacts: 'granted',
  notifications: 'granted',
};

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from its pattern.
  world: async ({}, provide) => {
    const world = await startWorld({ extras: builtDevPage });
    await provide(world);
    await world.stop();
  },

  /**
   * `openPhone()` is a fresh install. `openPhone(person, hardware)` is already signed in as one of
   * the world's people, with everything allowed. A test fails if a phone logs an error.
   */
  openPhone: async ({ browser, world }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (person?, hardware = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack));
      // The browser logs each refusal and lost connection by itself.
      page.on(
        'console',
        line =>
          line.type() === 'error' &&
          !/Failed to load resource|WebSocket connection/.test(line.text()) &&
          errors.push(line.text()),
      );

      const state = {
        healthDays: {},
        ...(person && { ...ALLOWED, token: person.token }),
        ...hardware,
      };
      await page.goto(`${world.url}/health`);
      await page.evaluate(
        async ({ state, user }) => {
          localStorage.setItem('left/hardware', JSON.stringify({ state, version: 0 }));
          if (!user) return;
          const opening = indexedDB.open('amblekin-left', 1);
          opening.onupgradeneeded = () =>
            opening.result.createObjectStore('entries').put(JSON.stringify(user), 'signedIn');
          await new Promise(resolve => (opening.onsuccess = resolve));
          opening.result.close();
        },
        { state, user: person?.user },
      );
      await page.goto(`${world.url}/phone.html`);
      const phone = phoneIn(page);
      await phone.ready();
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
