// Writes the place index to the file named on the command line. A build step: no server imports it.
import { writeIndex } from '../indexFile';
import { buildIndex } from './buildIndex';
import { readListings } from './geonames';
import { readRegions } from './regions';

const [file] = process.argv.slice(2);
if (!file) throw new Error('Name the file to write the place index to');

const { isCounty, regionByCode } = readRegions();
writeIndex(file, buildIndex(readListings(isCounty), regionByCode));
