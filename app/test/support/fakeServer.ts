import {AxiosError} from 'axios';
import {http} from '../../services/api/client';

export const refusal = (status, code, message) => () => {
  throw new AxiosError(message, 'ERR_BAD_RESPONSE', undefined, undefined, {
    status,
    data: {code, message},
  });
};

/** Answers each path with a value, or a function of its parameters. Any other path cannot be reached. */
export function serve(routes) {
  const requests = [];
  http.defaults.adapter = async config => {
    requests.push({path: config.url, params: config.params});
    const route = routes[config.url];
    if (route === undefined) {
      throw new AxiosError('Network Error', 'ERR_NETWORK');
    }
    const data =
      typeof route === 'function' ? await route(config.params) : route;
    return {status: 200, headers: {}, config, data};
  };
  return requests;
}
