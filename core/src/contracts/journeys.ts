import { z } from 'zod';
import { JOURNEY_MAX_STOPS, JOURNEY_MIN_STOPS, repeatedStopIn } from '../rules/journey';
import { endpoint } from './endpoint';
import { id } from './fields';
import { geoPoint } from './places';
import { nameText } from './text';

export const JOURNEY_TITLE_MAX = 80;

const stop = z.object({
  order: z.int(),
  name: z.string(),
  ...geoPoint.shape,
  cumulativeM: z.int(),
});

export const journey = z.object({
  id,
  title: z.string(),
  isTemplate: z.boolean(),
  stops: z.array(stop),
});

const plannedStops = z
  .array(z.object({ name: nameText(1, 100), ...geoPoint.shape }))
  .min(JOURNEY_MIN_STOPS, `A journey needs at least ${JOURNEY_MIN_STOPS} towns`)
  .max(JOURNEY_MAX_STOPS, `A journey has at most ${JOURNEY_MAX_STOPS} towns`)
  .refine(towns => !repeatedStopIn(towns), 'The same town cannot come twice running');

export const journeyPlan = z.object({ title: nameText(1, JOURNEY_TITLE_MAX), stops: plannedStops });

// One object and not a union, so that a refusal can name the field at fault.
export const journeyChoice = journeyPlan
  .extend({ templateId: id })
  .partial()
  .refine(
    ({ templateId, title, stops }) => (templateId ? !stops : title && stops),
    'Give either templateId, or title and stops',
  );
export type JourneyChoice = z.infer<typeof journeyChoice>;

const template = journey.extend({ region: z.string() });
export type JourneyTemplate = z.infer<typeof template>;

export const getJourneyTemplates = endpoint({
  method: 'get',
  path: '/journeys',
  reply: z.object({ journeys: z.array(template) }),
});

/** Works out a plan's distances, and stores nothing. */
export const measureJourney = endpoint({
  method: 'post',
  path: '/journeys/measure',
  body: z.object({ stops: plannedStops }),
  reply: z.object({ stops: z.array(stop) }),
});
