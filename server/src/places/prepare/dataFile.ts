import { readFileSync } from 'node:fs';

/** A package's data file. An import would make the compiler and the loader parse it too. */
export const dataFile = <Data>(specifier: string) =>
  JSON.parse(readFileSync(new URL(import.meta.resolve(specifier)), 'utf8')) as Data;
