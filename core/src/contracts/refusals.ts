import { z } from 'zod';
import { GROUP_MAX_MEMBERS, GROUPS_PER_PERSON, LIVE_MAX_WALKERS } from '../rules/limits';

const catalogue = {
  invalid: [400, 'That request is not valid.'],
  'invite-own': [400, 'That is your own invite. Send it to a friend instead.'],
  'sign-in-failed': [401, 'Apple could not confirm this sign-in. Please try again.'],
  'signed-out': [401, 'Your session has ended. Please sign in again.'],
  // Also the answer to a block, which a refusal must not give away.
  'not-allowed': [403, 'That is not available.'],
  'owner-only': [403, 'Only the group’s owner can do that.'],
  'removed-from-group': [
    403,
    'Only an invitation from the owner can bring you back to this group.',
  ],
  'shape-sharing-off': [403, 'Route-shape sharing is off.'],
  suspended: [403, 'This account has been suspended.'],
  'not-found': [404, 'That could not be found.'],
  'no-country': [404, 'We could not find a country at your position.'],
  'invite-unknown': [404, 'No invite has that code. Check it and try again.'],
  'invite-expired': [404, 'That invite has expired. Ask for a new one.'],
  'invite-revoked': [404, 'That invite was withdrawn. Ask for a new one.'],
  'walk-unavailable': [404, 'That walk has ended or is not available.'],
  conflict: [409, 'That has changed since you opened it.'],
  'walk-full': [409, `This walk already has ${LIVE_MAX_WALKERS} people.`],
  'group-full': [409, `This group already has ${GROUP_MAX_MEMBERS} members.`],
  'too-many-groups': [409, `You are already in ${GROUPS_PER_PERSON} groups. Leave one first.`],
  'too-large': [413, 'That is too large to send.'],
  'too-fast': [429, 'Too many tries. Please wait a little.'],
  fault: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'Amblekin is unavailable for a moment. Please try again.'],
  'apple-unavailable': [503, 'Apple could not be reached. Please try again.'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof catalogue;

export const refusalBody = z.object({ error: z.string(), message: z.string() });

/** A "no" that a person can read. A newer server may send a code that this build has not met. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: RefusalCode | (string & {});

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }

  get body() {
    return { error: this.code, message: this.message };
  }
}

export function refusal(code: RefusalCode, message: string = catalogue[code][1]): Refusal {
  return new Refusal(catalogue[code][0], code, message);
}

/** Parses a caller's value, or refuses it by naming the first field at fault. */
export function checked<S extends z.ZodType>(schema: S, value: unknown): z.output<S> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const cause = [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
  throw refusal('invalid', cause.slice(0, 300));
}
