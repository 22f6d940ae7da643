// The limits of server/openapi.yaml that the console checks before it sends a request.

const MEBIBYTE = 1024 * 1024;

export const MAX_FILE_BYTES = { image: 20 * MEBIBYTE, pdf: 200 * MEBIBYTE, import: 2 * MEBIBYTE };
export const MAX_TEXT_LENGTH = { short: 50, standard: 200, long: 2000 };
export const MAX_STEP_COUNT = 50;
export const MAX_TRANSPORT_LINE_COUNT = 100;
export const MAX_DEPARTURE_COUNT = 1500;
export const MAX_PUBLISHED_RESTAURANT_COUNT = 4;
export const MAX_SORT_ORDER = 1_000_000;
export const MAX_WALK_MINUTES = 1440;
export const MIN_PASSWORD_LENGTH = 12;
