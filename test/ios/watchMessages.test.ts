import { finishedWatchWalk, watchContext, watchProgress } from '@amblekin/core/contracts/watch';
import { watchSample } from '../support/watchSamples';

test.each([
  ['context', watchContext],
  ['signedOut', watchContext],
  ['progress', watchProgress],
  ['finishedWalk', finishedWatchWalk],
])('TypeScript reads every field of the %s sample that Swift is tested on', (name, schema) => {
  expect(schema.parse(watchSample(name))).toEqual(watchSample(name));
});
