import { chooseNextJourney } from '@amblekin/core/contracts/groups';
import { getJourneyTemplates, measureJourney } from '@amblekin/core/contracts/journeys';
import { measuredStops } from '@amblekin/core/rules/journey';
import { journeyTemplates } from '../journeys/templates';
import type { ServerParts } from '../parts';
import { lockAsOwner } from '../queries/groupAccess';
import { groupReplyFor } from '../queries/groups';
import { startNextJourney } from '../queries/journeys';
import { route } from './route';

export const journeyRoutes = ({ db }: ServerParts) => [
  route(getJourneyTemplates, () => Promise.resolve({ journeys: journeyTemplates })),
  route(measureJourney, ({ body }) => Promise.resolve({ stops: measuredStops(body.stops) })),

  route(chooseNextJourney, ({ userId, params, body, now }) =>
    db.transaction(async tx => {
      await lockAsOwner(tx, params.id, userId);
      await startNextJourney(tx, params.id, body.journey, now);
      return groupReplyFor(tx, params.id, userId);
    }),
  ),
];
