// The names and paths of one test run, shared by the global setup and the workers.
import { tmpdir } from 'node:os';
import path from 'node:path';

export const RUN_NAME = `ascent_test_${process.env.TEST_RUN_ID}`;
export const RUN_DIRECTORY = path.join(tmpdir(), RUN_NAME);

const BUILD_DIRECTORY = path.resolve(process.env.BUILD_DIRECTORY || RUN_DIRECTORY);
export const SERVER_BINARY = path.join(BUILD_DIRECTORY, 'ascent');
export const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

/** Returns what the global setup prepared: `{ previewUrl, dataFiles, adminToken }`. */
export const readRunSettings = () => JSON.parse(process.env.TEST_RUN_SETTINGS);

export function writeRunSettings(settings) {
  process.env.TEST_RUN_SETTINGS = JSON.stringify(settings);
}
