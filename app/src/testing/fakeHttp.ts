import type { AxiosResponse, AxiosStatic, InternalAxiosRequestConfig as Request } from 'axios';

type Answer = { status?: number; data: unknown } | 'unreachable' | 'timeout';

/** What the app has asked, and how each "METHOD /path" is answered. Anything else is unreachable. */
export const fakeHttp = {
  requests: [] as Request[],
  answers: {} as Record<string, Answer | Promise<Answer>>,
};

/** For `jest.mock('axios', …)`: the real axios, with `fakeHttp` in place of the network. */
export function axiosOnFakeHttp(): AxiosStatic {
  const axios = jest.requireActual<AxiosStatic>('axios');
  axios.defaults.adapter = async (config) => {
    fakeHttp.requests.push(config);
    const { pathname } = new URL(axios.getUri(config));
    const answer = (await fakeHttp.answers[`${config.method?.toUpperCase()} ${pathname}`]) ?? 'unreachable';
    if (typeof answer === 'string')
      throw new axios.AxiosError(answer, answer === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK', config);
    const response: AxiosResponse = { status: 200, statusText: '', headers: {}, config, ...answer };
    if (response.status >= 400) throw new axios.AxiosError('refused', undefined, config, null, response);
    return response;
  };
  return axios;
}
