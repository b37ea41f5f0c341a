import { expect } from '@playwright/test';
import axe from 'axe-core';

const DOUBLE_TAP_MS = 400;
const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function expectAccessible(page, name = 'the page') {
  // Loaded once for each page: that takes longer than a check does.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    runOnly => window.axe.run({ runOnly, resultTypes: ['violations'], preload: false }),
    WCAG,
  );
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
  expect.soft(faults, `axe on ${name}`).toEqual([]);
}

function textPastTheEdge() {
  const texts = document.querySelectorAll('[dir="auto"]:not([aria-hidden="true"] *), p, li, h1');
  const isPast = ({ left, right }) => left < -1 || right > innerWidth + 1;
  return [...texts]
    .filter(text => isPast(text.getBoundingClientRect()))
    .map(text => text.textContent);
}

/**
 * Checks what is on screen with axe. Under `npm run screenshots` it does so in light and dark, and
 * saves both pictures and one at 320 wide.
 */
export async function look(page, name) {
  // Lets a sheet finish rising or sliding away.
  await page.waitForTimeout(process.env.SCREENSHOTS ? 900 : 100);
  await expect(page.locator('[role="dialog"][aria-hidden="true"]')).toHaveCount(0);
  if (!process.env.SCREENSHOTS) return expectAccessible(page, name);
  const usual = page.viewportSize();
  for (const [variant, colorScheme, viewport] of [
    ['dark', 'dark', usual],
    ['narrow', 'light', { width: 320, height: 640 }],
    ['light', 'light', usual],
  ]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(450);
    await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
    await expectAccessible(page, `${name} (${variant})`);
    expect
      .soft(await page.evaluate(textPastTheEdge), `text cut off on ${name} (${variant})`)
      .toEqual([]);
  }
}

/** Drives the app in a page, or in a frame of the dev page, as a person would. */
export function phoneIn(page, screen = page) {
  const taps = [];
  const named = name => ({ name, exact: true });
  const control = (work, argument?) =>
    screen.evaluate(`(${work})(window.handset, ${JSON.stringify(argument)})`);

  const phone = {
    page,
    /** Runs `(handset, argument) => …` inside the phone. */
    control,
    role: (role, name) => screen.getByRole(role, named(name)),
    button: name => phone.role('button', name),
    heading: name => phone.role('heading', name),
    field: name => phone.role('textbox', name),
    /** Text on the screen in front; the tabs and screens behind it stay in the document. */
    text: text =>
      screen.getByText(text).and(screen.locator(':not([aria-hidden="true"] *):visible')),
    /** A person's line, by what a screen reader says of it. */
    row: name => phone.button(name).or(phone.role('group', name)),
    look: name => look(page, name),

    /** Taps a control by its name or locator, slowly enough not to count as a double tap. */
    async tap(target) {
      const locator = target.click
        ? target
        : phone.button(target).or(phone.role('radio', target)).or(phone.role('switch', target));
      await locator.click({ trial: true });
      const box = await locator.boundingBox();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      const earlier = taps.findLast(tap => Math.hypot(x - tap.x, y - tap.y) < 44);
      if (earlier)
        await page.waitForTimeout(Math.max(0, earlier.atMs + DOUBLE_TAP_MS - Date.now()));
      await locator.click();
      taps.push({ x, y, atMs: Date.now() });
    },

    tab: name => screen.getByRole('tab', { name }).click(),
    hardware: () => control(handset => handset.hardware.getState()),
    change: settings => control((handset, wanted) => handset.change(wanted), settings),
    setSteps: (...day) => control((handset, given) => handset.setSteps(...given), day),
    walkFor: seconds => control((handset, wanted) => handset.legs.leap(wanted), seconds),
    followClock: () => control(handset => handset.clock.follow()),
    ready: () => screen.waitForFunction(() => window.handset !== undefined),

    /** Kills the app and opens it again. */
    async relaunch() {
      await screen.goto(screen.url());
      await phone.ready();
    },

    async signInAs(name) {
      await phone.tap('Sign in with Apple');
      await phone.field('Test login name').fill(name);
      await phone.tap('Use this name');
    },

    /** Taps a button of the sheet that is open. */
    confirm: name => phone.tap(screen.getByRole('dialog').getByRole('button', named(name))),

    async signOut() {
      await phone.tab('You');
      await phone.tap('Sign out');
      await phone.confirm('Sign out');
      await phone.button('Sign in with Apple').waitFor();
    },

    async skipOnboarding() {
      const progress = phone.role('img', /^Step 1 of/);
      const count = Number((await progress.getAttribute('aria-label')).at(-1));
      for (let step = 1; step <= count; step++) {
        await phone.role('img', `Step ${step} of ${count}`).waitFor();
        await phone.tap('Skip');
      }
    },
  };
  return phone;
}
