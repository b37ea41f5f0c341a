import { z } from 'zod';
import { endpoint } from './endpoint';
import { nothing, timeZone } from './fields';
import { user } from './me';

export const signInWithApple = endpoint({
  method: 'post',
  path: '/auth/apple',
  open: true,
  body: z.object({
    identityToken: z.string().min(1).max(8192),
    nonce: z.string().min(1).max(256),
    timeZone,
    authorizationCode: z.string().max(1024).nullish(),
  }),
  reply: z.object({ token: z.string(), user }),
});

export const renewSession = endpoint({
  method: 'post',
  path: '/auth/renew',
  reply: z.object({ token: z.string() }),
});
export const signOut = endpoint({ method: 'delete', path: '/auth/session', reply: nothing });

/** Apple's server-to-server notifications. */
export const receiveAppleEvent = endpoint({
  method: 'post',
  path: '/auth/apple/events',
  open: true,
  body: z.object({ payload: z.string().max(8192) }),
  reply: nothing,
});
