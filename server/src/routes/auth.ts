import { signInWithApple } from '@amblekin/core/contracts/auth';
import { refusal } from '@amblekin/core/contracts/refusals';
import { issueSessionToken } from '../middleware/sessionTokens';
import type { ServerParts } from '../parts';
import { spendNonce } from '../queries/sessions';
import { userForAppleSubject } from '../queries/users';
import { route } from './route';

export const authRoutes = (parts: ServerParts) => [
  route(signInWithApple, async ({ body, now }) => {
    const identity = await parts.apple.verifyIdentity(body.identityToken, body.nonce, now);
    return parts.db.transaction(async tx => {
      if (!(await spendNonce(tx, identity.nonceHash, identity.expiresAt)))
        throw refusal('sign-in-failed');
      const user = await userForAppleSubject(tx, identity.subject, body.timeZone, now);
      return { user, token: await issueSessionToken(parts, tx, user.id, now) };
    });
  }),
];
