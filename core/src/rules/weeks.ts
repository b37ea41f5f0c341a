import { shiftDate } from './days';

/** The Monday that begins a YYYY-MM-DD date's week. */
export const mondayOf = (date: string) => shiftDate(date, -((new Date(date).getUTCDay() + 6) % 7));
