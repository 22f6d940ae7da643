import axios from 'axios';
import { is } from 'superstruct';

import { RequestError } from './RequestError';

export const REQUEST_TIMEOUT_MS = 15_000;

const TRANSPORT_ERROR_CODES = {
  ERR_CANCELED: 'cancelled',
  ECONNABORTED: 'timeout',
  ETIMEDOUT: 'timeout',
};

function toRequestError({ code, response }) {
  if (!response) {
    return new RequestError({ code: TRANSPORT_ERROR_CODES[code] ?? 'offline' });
  }
  return new RequestError({
    code: response.data?.code ?? 'invalid_response',
    status: response.status,
    field: response.data?.field,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

/** Returns an axios instance that rejects with RequestError only: an axios error holds the request body. */
export function createHttpClient({ apiUrl, httpAdapter, crashReporter }) {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter });
  http.interceptors.response.use(undefined, (axiosError) => {
    const error = toRequestError(axiosError);
    if (error.code !== 'cancelled') {
      const { method, url } = axiosError.config ?? {};
      crashReporter.recordFailedRequest({ method, path: url, status: error.status, code: error.code });
    }
    throw error;
  });
  return http;
}

/** Returns the response body if it matches `schema`. A captive portal answers 200 with an HTML page. */
export function readResponseBody(response, schema) {
  if (!is(response.data, schema)) {
    throw new RequestError({ code: 'invalid_response', status: response.status });
  }
  return response.data;
}
