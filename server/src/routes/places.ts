import { clearHome, pickHome, putHome, searchTowns } from '@amblekin/core/contracts/places';
import { refusal } from '@amblekin/core/contracts/refusals';
import type { ServerParts } from '../parts';
import type { HomeArea } from '../places/homeAreas';
import { redeemTicket, ticketFor } from '../places/homeTickets';
import { spendAllowance } from '../queries/allowances';
import { moveHome } from '../queries/homeArea';
import { route } from './route';

export function placeRoutes(parts: ServerParts) {
  const { db, places, settings } = parts;
  const settle = ({ userId, now }: { userId: string; now: Date }, area: HomeArea | null) =>
    db.transaction(async tx => ({ user: await moveHome(tx, userId, area, now) }));

  return [
    route(searchTowns, ({ query }) => Promise.resolve({ towns: places.findTowns(query.q) })),

    route(putHome, async call => {
      const areas = places.homeAreasAt(call.body);
      const [likeliest] = areas;
      if (!likeliest) throw refusal('no-country');
      await spendAllowance(parts, call.userId, 'homeChanges');
      const choices = await Promise.all(
        areas.map(async area => {
          const { city, county, state, country } = area;
          return { city, county, state, country, ticket: await ticketFor(settings, call, area) };
        }),
      );
      return { ...(await settle(call, likeliest)), choices };
    }),

    route(pickHome, async call =>
      settle(call, await redeemTicket(settings, call, call.body.ticket)),
    ),

    route(clearHome, call => settle(call, null)),
  ];
}
