import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { SetupProblem } from '../settings';
import type { PackedOutlines } from './packedOutlines';
import type { PackedTexts } from './packedTexts';

/** A country, state or county. */
export interface Division {
  name: string;
  /** The folded forms in which people type it, each between spaces: " texas tx ". */
  keys: string;
}

export interface Region {
  countryCode: string;
  country: Division;
  state: Division | null;
  county: Division | null;
}

export const KEY_KINDS = ['name', 'otherName', 'laterWords'] as const;
export type KeyKind = (typeof KEY_KINDS)[number];

/** Places are held in columns, since a quarter of a million objects load slowly and weigh a lot. */
export interface PlaceIndex {
  regions: Region[];
  places: {
    name: PackedTexts;
    lat: Float32Array;
    lon: Float32Array;
    population: Uint32Array;
    /** Positions in `regions`. */
    region: Uint32Array;
    /** The town that each place is part of. A town points at itself. */
    town: Uint32Array;
    /** The name of a neighbour, for each town that has a larger namesake in its county. */
    landmark: Map<number, string>;
    kdTree: ArrayBufferLike;
  };
  /** Sorted by text, so that the keys with one prefix lie together. */
  keys: { text: PackedTexts; place: Uint32Array; kind: Uint8Array };
  countries: PackedOutlines<Region>;
  usCounties: PackedOutlines<Region>;
  land: PackedOutlines<object>;
}

/** The file appears whole or not at all, however many processes write it at once. */
export function writeIndex(file: string, index: PlaceIndex) {
  const draft = `${file}.${process.pid}`;
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(draft, serialize(index));
  renameSync(draft, file);
}

export function readIndex(file: string): PlaceIndex {
  try {
    return deserialize(readFileSync(file)) as PlaceIndex;
  } catch (cause) {
    throw new SetupProblem(`The place index ${file} cannot be read. "npm run build" makes it.`, {
      cause,
    });
  }
}
