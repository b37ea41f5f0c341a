import type { HomeCheck } from '../../hooks/places';

/** The line under the title, for someone who has no home area yet or has just found one. */
export function homeCaption({ progress }: HomeCheck) {
  if (progress.stage !== 'found')
    return 'See how you rank in your city, county, state and country. Best done at home.';
  return progress.choices.length > 1
    ? 'Saved. Not quite right? Pick a place nearby.'
    : 'Saved. You’ll find its boards on Today.';
}
