export type FriendsParams = {
  FriendsHome: undefined;
};
