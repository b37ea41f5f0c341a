import type { Period } from '@amblekin/core/contracts/fields';
import type { Scope } from '@amblekin/core/contracts/rankings';

export type TodayParams = {
  TodayHome: undefined;
  Leaderboard: { scope: Scope; period: Period };
};
