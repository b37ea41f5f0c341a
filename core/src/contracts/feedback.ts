import { z } from 'zod';
import { endpoint } from './endpoint';
import { nothing } from './fields';
import { proseText } from './text';

export const FEEDBACK_MAX = 2000;

export const feedback = z.object({
  kind: z.enum(['idea', 'problem']),
  text: proseText(FEEDBACK_MAX).min(1, 'Write a few words first'),
});
export type Feedback = z.infer<typeof feedback>;

export const sendFeedback = endpoint({
  method: 'post',
  path: '/feedback',
  body: feedback,
  reply: nothing,
});
