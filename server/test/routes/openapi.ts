import * as z from 'zod';

/** By route, such as `GET /orders/{id}`. */
export function operationsOf({paths}) {
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}

const validators = new Map();

function validatorOf(schema) {
  if (!validators.has(schema)) {
    // Zod's `uuid` asks for a version, which JSON Schema's does not. The pattern stays.
    const plain = JSON.parse(JSON.stringify(schema), (key, value) =>
      key === 'format' && value === 'uuid' ? undefined : value,
    );
    validators.set(
      schema,
      z.fromJSONSchema(plain, {defaultTarget: 'openapi-3.0'}),
    );
  }
  return validators.get(schema);
}

/** The ways in which an answer, be it a success or a failure, differs from its description. */
export function departuresFrom({responses}, {status, type, bytes}) {
  const response = responses[status >= 400 ? 'default' : status];
  if (!response) {
    return [`the status ${status} is not described`];
  }
  if (!response.content && bytes.length === 0) {
    return [];
  }
  const described = response.content?.[type.split(';')[0]];
  if (!described) {
    return [`the type ${type} is not described for ${status}`];
  }
  const {error} = type.includes('json')
    ? validatorOf(described.schema).safeParse(JSON.parse(bytes))
    : {};
  return (
    error?.issues.map(({path, message}) => `${path.join('.')}: ${message}`) ??
    []
  );
}

/** What a call sends that its description does not mention. */
export function undescribedIn(
  {parameters = [], requestBody},
  {path, headers, body},
) {
  const {
    'content-type': type = 'application/json',
    'x-forwarded-for': address,
    ...own
  } = headers;
  const names = [
    ...Object.keys(own),
    ...new URLSearchParams(path.split('?')[1]).keys(),
  ];
  return [
    ...names.filter(
      sent =>
        !parameters.some(({name}) => name.toLowerCase() === sent.toLowerCase()),
    ),
    ...(body && !requestBody?.content[type] ? [`a body of type ${type}`] : []),
  ];
}
