import { expect } from '@playwright/test';

export async function startWalk(phone) {
  await phone.tab('Walk');
  await phone.tap('Start');
  await expect(phone.button('Finish')).toBeVisible();
}

/** Ends on the walk's summary. */
export async function finishWalk(phone) {
  await phone.tap('Finish');
  await phone.tap('Save walk');
  await expect(phone.heading(/day walk$/)).toBeVisible();
}

export async function takeWalk(phone, seconds) {
  await startWalk(phone);
  await phone.walkFor(seconds);
  await finishWalk(phone);
}
