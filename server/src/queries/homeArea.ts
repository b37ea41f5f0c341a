import type { Queryable } from '../database/pool';
import type { HomeArea } from '../places/homeAreas';
import { refreshStandings } from './standings';
import { userById } from './users';

/** Moves a person to an area's boards, or with null takes them off the local ones. */
export async function moveHome(tx: Queryable, userId: string, area: HomeArea | null, now: Date) {
  await tx.rows(
    `UPDATE users SET home_city = $2, home_city_county = $3, home_county = $4, home_state = $5,
       home_country = $6, home_country_code = $7
     WHERE id = $1`,
    [
      userId,
      area?.city,
      area?.cityCounty,
      area?.county,
      area?.state,
      area?.country,
      area?.countryCode,
    ],
  );
  const user = await userById(tx, userId);
  await refreshStandings(tx, [userId], now);
  return user;
}
