import type { Person } from '@amblekin/core/contracts/fields';

export const GroupInvite = (_props: { groupId: string; code: string; from: Person }) => null;
