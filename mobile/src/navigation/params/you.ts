export type YouParams = {
  YouHome: undefined;
  DisplayName: undefined;
  HomeArea: undefined;
  Permissions: undefined;
  Privacy: undefined;
  Notifications: undefined;
  BlockedPeople: undefined;
  Feedback: undefined;
  About: undefined;
};
