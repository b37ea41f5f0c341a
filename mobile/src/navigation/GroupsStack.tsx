export const GroupsStack = () => null;
