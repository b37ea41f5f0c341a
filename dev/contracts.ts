import { endpoint } from '@amblekin/core/contracts/endpoint';
import { instant } from '@amblekin/core/contracts/fields';
import { notice } from '@amblekin/core/contracts/notices';
import { proseText } from '@amblekin/core/contracts/text';
import { z } from 'zod';

export const signDevIdentity = endpoint({
  method: 'post',
  path: '/dev/identity',
  open: true,
  body: z.object({
    subject: proseText(400).min(1),
    nonce: z.string(),
    email: z.string().optional(),
  }),
  reply: z.object({ identityToken: z.string() }),
});

const devTime = z.object({ now: instant, offsetMs: z.number() });

export const getDevClock = endpoint({
  method: 'get',
  path: '/dev/clock',
  open: true,
  reply: devTime,
});
export const putDevClock = endpoint({
  method: 'put',
  path: '/dev/clock',
  open: true,
  body: z.object({ now: instant }),
  reply: devTime,
});

export const takeDevPushes = endpoint({
  method: 'post',
  path: '/dev/pushes',
  open: true,
  body: z.object({ token: z.string() }),
  reply: z.object({ notices: z.array(notice) }),
});
