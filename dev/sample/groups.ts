import type { ServerParts } from '../../server/src/parts';
import type { SampleCast } from './samplePerson';

export const makeSampleGroups = (_cast: SampleCast, _parts: ServerParts) => Promise.resolve();
