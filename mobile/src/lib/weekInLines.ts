import { getMyGroups } from '@amblekin/core/contracts/groups';
import type { Backend } from './api';

/** Whether any of this person's groups would draw their shapes. It rejects when offline. */
export async function usesWeekInLines(backend: Backend): Promise<boolean> {
  const { groups } = await backend.call(getMyGroups, {});
  return groups.some(({ membership }) => membership.weekInLines && membership.visible);
}
