// A ticket lets a person pick an area that a check offered, with nothing kept on the server.
import { refusal } from '@amblekin/core/contracts/refusals';
import { HOUR_MS } from '@amblekin/core/rules/days';
import { seal, unseal } from '../secrets';
import type { Settings } from '../settings';
import type { HomeArea } from './homeAreas';

const TICKET_LIFE_MS = HOUR_MS;

interface Holder {
  userId: string;
  now: Date;
}

interface Offer {
  userId: string;
  expiresAtMs: number;
  homeArea: HomeArea;
}

export function ticketFor(settings: Settings, { userId, now }: Holder, homeArea: HomeArea) {
  const offer: Offer = { userId, expiresAtMs: now.getTime() + TICKET_LIFE_MS, homeArea };
  return seal(settings, JSON.stringify(offer));
}

export async function redeemTicket(settings: Settings, { userId, now }: Holder, ticket: string) {
  const offer = await unseal(settings, ticket)
    .then(text => JSON.parse(text) as Offer)
    .catch(() => undefined);
  if (offer?.userId !== userId)
    throw refusal('invalid', 'ticket: That area was not offered to you');
  if (offer.expiresAtMs < now.getTime())
    throw refusal('conflict', 'That list is out of date. Check your location again.');
  return offer.homeArea;
}
