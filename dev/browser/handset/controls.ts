import { deviceDate } from '@amblekin/core/rules/days';
import type { Banner } from '../../../mobile/src/device/notifier';
import { STEP_M } from '../../sample/days';
import { clock } from './clock';
import { hardware, phoneName, type Hardware } from './hardware';
import { stepsChanged } from './health';
import { legs } from './legs';
import { disk } from './storage';
import { bannerTapped, linkOpened, returnToApp } from './system';
import { watch } from './watch';

/** What can be done to a phone from outside it, by the dev page or by a test. */
export const controls = {
  hardware,
  legs,
  clock,
  disk,
  watch,

  change(settings: Partial<Hardware>) {
    hardware.setState(settings);
    if (!('airplane' in settings || 'locked' in settings)) returnToApp();
  },

  /** Sets a day's total in Health, which wakes the app. */
  async setSteps(steps: number, distanceM = steps * STEP_M, date = deviceDate(clock.now())) {
    hardware.setState(({ healthDays }) => ({
      healthDays: { ...healthDays, [date]: { steps, distanceM } },
    }));
    await Promise.all(stepsChanged.emit());
  },

  openLink: (url: string) => void linkOpened.emit(url),

  tapBanner({ id, path }: Banner) {
    hardware.setState(({ banners }) => ({
      locked: false,
      banners: banners.filter(banner => banner.id !== id),
    }));
    bannerTapped.emit(path);
  },

  async erase() {
    await disk.clear();
    for (const key of Object.keys(localStorage))
      if (key.startsWith(`${phoneName}/`)) localStorage.removeItem(key);
    location.reload();
  },
};

export type Handset = typeof controls;

declare global {
  interface Window {
    handset?: Handset;
  }
}
