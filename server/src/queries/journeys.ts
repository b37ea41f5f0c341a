import type { FinishedJourney } from '@amblekin/core/contracts/groups';
import type { JourneyChoice } from '@amblekin/core/contracts/journeys';
import { refusal } from '@amblekin/core/contracts/refusals';
import { measuredStops } from '@amblekin/core/rules/journey';
import type { Queryable } from '../database/pool';
import { journeyTemplates } from '../journeys/templates';
import { localDateOf } from './calendar';
import { announceToMembers } from './groupAccess';
import { advanceGroup, recountContributions } from './groupProgress';

function chosen({ templateId, title, stops }: JourneyChoice) {
  if (title && stops) return { title, isTemplate: false, stops: measuredStops(stops) };
  const template = journeyTemplates.find(one => one.id === templateId);
  if (!template) throw refusal('invalid', 'journey.templateId: No ready-made journey has that id');
  return template;
}

/** Stores the journey that a group's `journey_id` already names. It counts from `startsInDays` after today. */
export async function insertJourney(
  tx: Queryable,
  groupId: string,
  choice: JourneyChoice,
  now: Date,
  startsInDays = 0,
) {
  const { title, isTemplate, stops } = chosen(choice);
  await tx.rows(
    `INSERT INTO journeys (id, group_id, title, is_template, stops, counts_from)
     SELECT g.journey_id, g.id, $2, $3, $4, ${localDateOf('g', '$5')} + $6::integer FROM groups g WHERE g.id = $1`,
    [groupId, title, isTemplate, JSON.stringify(stops), now, startsInDays],
  );
}

/** It counts from tomorrow, since today's walking may have finished the last one. */
export async function startNextJourney(
  tx: Queryable,
  groupId: string,
  choice: JourneyChoice,
  now: Date,
) {
  const ready = await tx.maybe(
    `UPDATE groups g SET journey_id = DEFAULT FROM journeys j
     WHERE g.id = $1 AND j.id = g.journey_id AND j.completed_at IS NOT NULL RETURNING 1`,
    [groupId],
  );
  if (!ready) throw refusal('conflict', 'Finish this journey before choosing the next.');
  await insertJourney(tx, groupId, choice, now, 1);
  await recountContributions(tx, groupId);
  await advanceGroup(tx, groupId, now);
  await announceToMembers(tx, groupId);
}

export const earlierJourneysOf = (db: Queryable, groupId: string) =>
  db.rows<FinishedJourney>(
    `SELECT j.id, j.title, (j.stops -> -1 ->> 'cumulativeM')::integer AS "lengthM", j.completed_at AS "completedAt"
     FROM journeys j JOIN groups g ON g.id = j.group_id
     WHERE g.id = $1 AND j.id <> g.journey_id ORDER BY j.completed_at DESC`,
    [groupId],
  );
