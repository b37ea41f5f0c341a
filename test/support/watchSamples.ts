import { readFileSync } from 'node:fs';

/** One of the messages that the Swift package's tests write and read. */
export const watchSample = name =>
  JSON.parse(readFileSync(`watch/AmblekinKit/Tests/AmblekinKitTests/Samples/${name}.json`, 'utf8'));
