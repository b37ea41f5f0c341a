export const GroupPrivacy = () => null;
