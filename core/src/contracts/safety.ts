import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, nothing, person } from './fields';
import { proseText } from './text';

const ofPerson = {
  path: '/blocks/:userId',
  params: z.object({ userId: id }),
  reply: nothing,
} as const;

export const blockPerson = endpoint({ method: 'put', ...ofPerson });
export const unblockPerson = endpoint({ method: 'delete', ...ofPerson });
export const getBlocked = endpoint({
  method: 'get',
  path: '/blocks',
  reply: z.object({ people: z.array(person) }),
});

export const REPORT_NOTE_MAX = 500;

export const reportDetails = z.object({
  reason: z.enum(['spam', 'abuse', 'cheating', 'other'], 'Choose spam, abuse, cheating or other'),
  note: proseText(REPORT_NOTE_MAX).default(''),
});

/** About a person, or about a public group, whose owner then answers for it. */
const report = reportDetails
  .extend({ targetUserId: id.optional(), groupId: id.optional() })
  .refine(body => !body.targetUserId !== !body.groupId, 'Give either targetUserId or groupId');
export type Report = z.infer<typeof report>;

export const sendReport = endpoint({
  method: 'post',
  path: '/reports',
  body: report,
  reply: nothing,
});
