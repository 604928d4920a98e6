import { AxiosError } from 'axios';

class ErrorReply {
  constructor(status, body) {
    Object.assign(this, { status, body });
  }
}

export function replyWithError(
  status,
  code = 'internal_server_error',
  details = {},
) {
  return new ErrorReply(status, { code, message: code, details });
}

export function replyWithNetworkError() {
  return new ErrorReply(null);
}

/** A response that never arrives, for loading states. */
export function replyNever() {
  return new Promise(() => {});
}

/**
 * Answers the requests of `httpClient` from `responses`, which maps "METHOD /path" to a body,
 * a `reply...()` value, or a function of the request that returns one. Any other route gets 404.
 */
export function installCannedApi(httpClient, responses) {
  const requests = [];

  httpClient.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params };
    requests.push(request);

    const response =
      route in responses ? responses[route] : replyWithError(404, 'not_found');
    const reply = await (typeof response === 'function'
      ? response(request)
      : response);
    if (reply instanceof ErrorReply) {
      const errorResponse = reply.status && {
        status: reply.status,
        data: reply.body,
      };
      throw new AxiosError(route, undefined, config, null, errorResponse);
    }
    return { status: 200, data: reply, headers: {}, config };
  };

  return {
    responses,
    listRequestedRoutes: () => requests.map(request => request.route),
    getRequests: route => requests.filter(request => request.route === route),
  };
}
