import { openWalkArchive } from '../offline/walkArchive';
import type { AccountParts } from './accountParts';
import { startRecorder } from './recorder';

export async function openWalks(parts: AccountParts) {
  const archive = await openWalkArchive(parts.walkShelf);
  const recorder = startRecorder(parts, archive);
  return { archive, recorder, close: recorder.close };
}
