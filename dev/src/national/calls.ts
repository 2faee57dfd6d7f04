import {Pool, type Dispatcher} from 'undici';

export interface Call {
  method?: Dispatcher.HttpMethod;
  path: string;
  token?: string;
  /** An object is sent as JSON. */
  body?: object | string;
  headers?: Record<string, string>;
  /** Text that the answer must hold, so that a refusal never passes for a success. */
  expects?: string;
}

export function formOf(fields: Record<string, string>) {
  return {
    headers: {'content-type': 'application/x-www-form-urlencoded'},
    body: String(new URLSearchParams(fields)),
  };
}

const pools = new Map<string, Pool>();

/** Gives the answer, whatever its status. */
export function exchange(
  url: string,
  {method = 'GET', path, token, body, headers}: Call,
): Promise<{status: number; type: string; bytes: Buffer}> {
  const pool = pools.get(url) ?? new Pool(url);
  pools.set(url, pool);
  const isJson = typeof body === 'object' && !Buffer.isBuffer(body);
  const request = {
    method,
    path,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(isJson && {'content-type': 'application/json'}),
      ...headers,
    },
  };
  // With no stream for the answer, load takes less of the cores that it shares with the server.
  return new Promise((resolve, reject) => {
    const head = {status: 0, type: ''};
    const chunks: Buffer[] = [];
    pool.dispatch(request, {
      onRequestStart() {},
      onResponseStart(_controller, status, {'content-type': type = ''}) {
        Object.assign(head, {status, type});
      },
      onResponseData: (_controller, chunk) => chunks.push(chunk),
      onResponseEnd: () => resolve({...head, bytes: Buffer.concat(chunks)}),
      onResponseError: (_controller, error) => reject(error),
    });
  });
}

/** Gives the answer's bytes, and throws unless it is a success. */
export async function send(url: string, call: Call): Promise<Buffer> {
  const {method = 'GET', path, expects = ''} = call;
  const {status, bytes} = await exchange(url, call);
  if (status >= 400 || !bytes.includes(expects)) {
    throw new Error(
      `${method} ${path} answered ${status} ${bytes.toString('utf8', 0, 300)}`,
    );
  }
  return bytes;
}
