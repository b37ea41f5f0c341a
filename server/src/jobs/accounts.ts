import type { ServerParts } from '../parts';
import { claimDueRevocations, dropRevocation } from '../queries/appleAccounts';
import { eraseClosedAccount } from '../queries/deletion';
import { unseal } from '../secrets';

// About a month of tries.
const MAX_REVOKE_ATTEMPTS = 40;

export async function eraseClosedAccounts({ db }: ServerParts) {
  while (await eraseClosedAccount(db));
}

export async function revokeAppleTokens(
  { db, log, settings, appleTokens }: ServerParts,
  now: Date,
) {
  if (!appleTokens) return;
  const due = await claimDueRevocations(db, now);
  await Promise.all(
    due.map(async ({ subjectDigest, sealedToken, attempts }) => {
      try {
        await appleTokens.revoke(await unseal(settings, sealedToken), now);
      } catch (err) {
        log.warn({ err, attempts }, 'an Apple token could not be revoked');
        if (attempts < MAX_REVOKE_ATTEMPTS) return;
      }
      await dropRevocation(db, subjectDigest);
    }),
  );
}
