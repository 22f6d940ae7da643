import { AxiosError, AxiosHeaders, CanceledError } from 'axios';

const UPDATED_AT = '2027-01-08T09:40:00Z';

/** A reply that never arrives: the request ends by its timeout or its abort signal. */
export const NO_REPLY = new Promise(() => {});

/** A reply that fails before any response, as without a connection. */
export const NETWORK_FAILURE = { isNetworkFailure: true };

function waitForReply(reply, config) {
  return new Promise((resolve, reject) => {
    const timer =
      config.timeout && setTimeout(() => reject(new AxiosError('', 'ECONNABORTED', config)), config.timeout);
    config.signal?.addEventListener('abort', () => reject(new CanceledError('', config)));
    Promise.resolve(reply)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * An axios adapter that serves `content` and the replies registered with `on`.
 * A reply is `{status = 200, data, headers}`, a promise of one, or a function of the request that returns either.
 */
export function createFakeServer(content) {
  const contentByType = { ...content };
  const replies = new Map();
  const requests = [];
  let forcedReply = null;

  function replyWithContent({ path, headers }) {
    const items = contentByType[path.replace('/content/', '')] ?? [];
    const etag = JSON.stringify(items);
    return headers.get('If-None-Match') === etag
      ? { status: 304 }
      : { data: { updatedAt: UPDATED_AT, items }, headers: { etag } };
  }

  function findReply(request) {
    const defaultReply = request.path.startsWith('/content/')
      ? replyWithContent
      : { status: 404, data: { code: 'not_found', message: `no reply is registered for ${request.path}` } };
    const reply = forcedReply ?? replies.get(`${request.method} ${request.path}`) ?? defaultReply;
    return typeof reply === 'function' ? reply(request) : reply;
  }

  async function handleRequest(config) {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      headers: config.headers,
      body,
      config,
    };
    requests.push(request);
    const { status = 200, data, headers, isNetworkFailure } = await waitForReply(findReply(request), config);
    if (isNetworkFailure) {
      throw new AxiosError('', 'ERR_NETWORK', config);
    }
    const response = { status, data, headers: new AxiosHeaders(headers), config };
    if (!config.validateStatus(status)) {
      throw new AxiosError('', 'ERR_BAD_RESPONSE', config, null, response);
    }
    return response;
  }

  return {
    adapter: handleRequest,
    requests,
    /** `route` is a method and a path, such as "POST /navigate". */
    on: (route, reply) => replies.set(route, reply),
    /** Answers every request with `reply`; null restores normal service. */
    forceReply: (reply) => {
      forcedReply = reply;
    },
    setContent: (type, items) => {
      contentByType[type] = items;
    },
  };
}
