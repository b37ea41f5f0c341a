import {
  receiveAppleEvent,
  renewSession,
  signInWithApple,
  signOut,
} from '@amblekin/core/contracts/auth';
import { refusal } from '@amblekin/core/contracts/refusals';
import { emailHash } from '@amblekin/core/rules/emailHash';
import { issueSessionToken, renewSessionToken } from '../middleware/sessionTokens';
import type { ServerParts } from '../parts';
import { accountAt, dropRevocation, keepRefreshToken } from '../queries/appleAccounts';
import { closeAccount } from '../queries/deletion';
import { endSessions, spendNonce } from '../queries/sessions';
import { userForAppleSubject } from '../queries/users';
import { keyedDigest, seal } from '../secrets';
import { route } from './route';

export function authRoutes(parts: ServerParts) {
  const { db, log, settings, apple, appleTokens } = parts;

  /** The identity is already proved, so trouble at Apple does not stop the sign-in. */
  async function exchangeCode(userId: string, code: string | null | undefined, now: Date) {
    if (!appleTokens || !code) return;
    try {
      await keepRefreshToken(
        db,
        userId,
        await seal(settings, await appleTokens.exchange(code, now)),
      );
    } catch (err) {
      log.warn({ err }, 'an authorization code could not be exchanged');
    }
  }

  return [
    route(signInWithApple, async ({ body, now }) => {
      const { subject, email, nonceHash, expiresAt } = await apple.verifyIdentity(
        body.identityToken,
        body.nonce,
        now,
      );
      const emailDigest = email && keyedDigest(settings, 'email', emailHash(email));
      const reply = await db.transaction(async tx => {
        if (!(await spendNonce(tx, nonceHash, expiresAt))) throw refusal('sign-in-failed');
        // Revoking a deleted account's token now would end the consent that was just given.
        await dropRevocation(tx, keyedDigest(settings, 'subject', subject));
        const user = await userForAppleSubject(
          tx,
          { subject, emailDigest, timeZone: body.timeZone },
          now,
        );
        if (!user)
          throw refusal(
            'suspended',
            `This account has been suspended. Write to ${settings.CONTACT_EMAIL}.`,
          );
        return { user, token: await issueSessionToken(parts, tx, user.id, now) };
      });
      await exchangeCode(reply.user.id, body.authorizationCode, now);
      return reply;
    }),

    route(renewSession, async ({ signInId, now }) => ({
      token: await renewSessionToken(parts, signInId, now),
    })),
    route(signOut, ({ userId, signInId }) =>
      db.transaction(tx => endSessions(tx, userId, { id: signInId })),
    ),

    route(receiveAppleEvent, async ({ body, now }) => {
      const { type, subject, at } = await apple.verifyAccountEvent(body.payload, now);
      await db.transaction(async tx => {
        const userId = await accountAt(tx, subject, at);
        if (!userId) return;
        if (type === 'consent-revoked') await endSessions(tx, userId, { begunBefore: at });
        // Apple has spelt this one both ways.
        if (type === 'account-deleted' || type === 'account-delete')
          await closeAccount(tx, settings, userId, now);
      });
    }),
  ];
}
