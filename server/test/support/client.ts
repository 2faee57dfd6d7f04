/** Calls the API over HTTP. Answers are `{status, headers, body}`, and never throw. */
export function clientOf(url, token?) {
  async function call(method, path, body?, headers = {}) {
    const isJson =
      body !== undefined &&
      !(body instanceof URLSearchParams) &&
      !headers['content-type'];
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get('content-type') ?? '';
    const text = bytes.toString();
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: type.includes('json') && text ? JSON.parse(text) : text,
    };
  }
  const withBody = method => (path, body?, headers?) =>
    call(method, path, body, headers);
  return {
    token,
    call,
    get: (path, headers?) => call('GET', path, undefined, headers),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
  };
}

/** The body of an answer that must have succeeded. */
export async function ok(pending) {
  const {status, body} = await pending;
  if (status >= 300) {
    throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  }
  return body;
}

/** For `toMatchObject`. */
export const refused = (status, code, details = {}) => ({
  status,
  body: {code, ...details},
});
