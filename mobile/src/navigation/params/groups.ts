export type GroupsParams = {
  GroupsHome: undefined;
  GroupDetail: { groupId: string };
  WeekInLines: { groupId: string };
};
