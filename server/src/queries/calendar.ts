/** SQL for the date on which an instant falls, in the zone of a row of `users` or `groups`. */
export const localDateOf = (row: string, instant: string) =>
  `(${instant}::timestamptz AT TIME ZONE ${row}.time_zone)::date`;
