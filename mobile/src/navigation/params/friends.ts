export type FriendsParams = {
  FriendsHome: undefined;
  AddFriend: undefined;
};
