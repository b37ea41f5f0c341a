import { z } from 'zod';

export const id = z.uuid().toLowerCase();
export const instant = z.iso
  .datetime({ offset: true })
  .regex(/^(19|2\d)/, 'That year is out of range');
export const localDate = z.iso.date().regex(/^(19|2\d)/, 'That year is out of range');
export const nothing = z.object({});

export const period = z.enum(['today', 'sevenDay']);
export type Period = z.infer<typeof period>;

/** Only the form is checked here. PostgreSQL, which works out local dates, knows which exist. */
export const timeZone = z
  .string()
  .max(64)
  .regex(
    /^([A-Za-z]+(\/[A-Za-z_-]+){1,2}|Etc\/GMT([+-](\d|1[0-2])|-1[34])|UTC|GMT)$/,
    'Unknown time zone',
  );

export const person = z.object({ userId: id, displayName: z.string() });
export type Person = z.infer<typeof person>;
