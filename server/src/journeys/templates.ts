import type { JourneyTemplate } from '@amblekin/core/contracts/journeys';
import { journeyLengthM, measuredStops } from '@amblekin/core/rules/journey';
import { expeditions } from './expeditions';
import { trails } from './trails';

/** The ready-made journeys, shortest first. */
export const journeyTemplates: JourneyTemplate[] = [...trails, ...expeditions]
  .map(({ towns, ...itinerary }) => ({
    ...itinerary,
    isTemplate: true,
    stops: measuredStops(towns.map(([name, lat, lon]) => ({ name, lat, lon }))),
  }))
  .sort((a, b) => journeyLengthM(a.stops) - journeyLengthM(b.stops));
