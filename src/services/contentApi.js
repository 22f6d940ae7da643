import { string, type } from 'superstruct';

import { contentSchemas } from '../config/contentSchemas';
import { readResponseBody } from './httpClient';

const NOT_MODIFIED = 304;

/**
 * Fetches the published records of one type. Resolves to null when `etag` is still current.
 *
 * @param {import('./apiTypes').components['schemas']['ContentType']} contentType
 */
export async function fetchPublishedContent(http, contentType, etag) {
  const response = await http.get(`/content/${contentType}`, {
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (status) => status === 200 || (status === NOT_MODIFIED && Boolean(etag)),
  });
  if (response.status === NOT_MODIFIED) {
    return null;
  }
  const schema = type({ updatedAt: string(), items: contentSchemas[contentType] });
  const { items, updatedAt } = readResponseBody(response, schema);
  return { items, updatedAt, etag: response.headers.etag ?? null };
}
