export type WalkParams = {
  WalkHome: undefined;
  History: undefined;
  WalkSummary: { walkId: string };
};
