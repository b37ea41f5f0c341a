import type { Presence } from '@amblekin/core/contracts/live';
import { durationLabel, pluralLabel } from '../../utils/labels';

type WalkSoFar = NonNullable<Presence['walk']>;

export const walkTimeLabel = (walk: WalkSoFar) =>
  walk.paused ? 'paused' : durationLabel(walk.elapsedS);

export const walkSoFarLabel = (walk: WalkSoFar) =>
  `${walkTimeLabel(walk)} · ${pluralLabel(walk.steps, 'step')}`;
