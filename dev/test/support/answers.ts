/** The body of an answer, which must fit its contract. */
export async function read(schema, request) {
  return schema.parse((await request).data);
}

/** The status and body of a request that must be refused. */
export function refusal(request) {
  return request.then(
    () => ({code: 'accepted'}),
    ({response}) => ({status: response.status, ...response.data}),
  );
}
