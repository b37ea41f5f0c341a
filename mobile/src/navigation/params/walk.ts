export type WalkParams = {
  WalkHome: undefined;
  WalkSummary: { walkId: string };
};
