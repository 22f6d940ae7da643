import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildGtfs } from './buildGtfs.mjs';
import { buildOsm } from './buildOsm.mjs';

/** Writes the sample district's streets and feed into `directory`, and returns the variables that name them. */
export async function writeDistrictFiles(directory) {
  const env = {
    OSM_FILE: path.join(directory, 'district.osm'),
    GTFS_FILE: path.join(directory, 'district-gtfs.zip'),
  };
  await writeFile(env.OSM_FILE, buildOsm());
  await writeFile(env.GTFS_FILE, buildGtfs());
  return env;
}
