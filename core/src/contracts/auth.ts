import { z } from 'zod';
import { endpoint } from './endpoint';
import { timeZone } from './fields';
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
