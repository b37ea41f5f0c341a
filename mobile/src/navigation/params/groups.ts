import type { Stop } from '@amblekin/core/rules/journey';

/** A journey that has been picked or planned, and not yet given to a group. */
export interface JourneyDraft {
  title: string;
  stops: Stop[];
  templateId?: string;
}

/** Set when the journey being chosen is the next one of a group that exists. */
type NextFor = { nextFor?: { groupId: string; memberCount: number } };

export type GroupsParams = {
  GroupsHome: undefined;
  GroupCreate: { journey?: JourneyDraft } | undefined;
  JourneyChoice: NextFor;
  JourneyPlanner: NextFor & { draft?: JourneyDraft };
  GroupDetail: { groupId: string; justJoined?: boolean };
  GroupJourney: { groupId: string };
  GroupInvites: { groupId: string };
  GroupSettings: { groupId: string };
  WeekInLines: { groupId: string };
};
