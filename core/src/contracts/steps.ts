import { z } from 'zod';
import { endpoint } from './endpoint';
import { instant, localDate, timeZone } from './fields';
import { standings } from './rankings';

// Far past any real day, yet a month of them still fits a 32-bit sum.
const dayCount = z.int().min(0).max(10_000_000);

const dayTotal = z.object({
  date: localDate,
  steps: dayCount,
  distanceM: dayCount.optional(),
});
export type DayTotal = z.infer<typeof dayTotal>;

const stepUpload = z.object({ timeZone, readAt: instant, days: z.array(dayTotal).max(100) });
export type StepUpload = z.infer<typeof stepUpload>;

export const putSteps = endpoint({
  method: 'put',
  path: '/steps',
  body: stepUpload,
  reply: standings,
});
