// Each mutation spoils one part of a valid call, so that the rest carries it deep.
import {crc32} from 'node:zlib';
import fc from 'fast-check';
import {asText, badValuesFor, shown} from './values';

const FORM = 'application/x-www-form-urlencoded';
const BODY_TYPES = [
  'application/json',
  FORM,
  'text/plain',
  'application/octet-stream',
];
// The same code reads these for every route, so each route tries a few of their mutations.
const COMMON_HEADERS = [
  'authorization',
  'accept-language',
  'content-type',
  'x-forwarded-for',
];
/** For an optional field that the valid call leaves out. */
const TYPICAL = {
  date: '2027-03-01',
  uuid: '00000000-0000-4000-8000-000000000000',
  integer: 1,
  number: 1,
};

const typicalOf = ({format, type} = {}) => TYPICAL[format ?? type] ?? 'text';

/** Half a surrogate pair has no UTF-8, so it goes as the bytes that it would have. */
const urlEncoded = value =>
  asText(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');

/** HTTP clients refuse to send control characters. */
const headerEncoded = value =>
  Buffer.from(asText(value).replace(/\p{Cc}/gu, '')).toString('latin1');

/** A pair is sent as the same name twice. */
const occurrencesOf = value =>
  Array.isArray(value) && value.length === 2
    ? value
    : [value].filter(each => each !== undefined);

function withPair(pairs = '', name, value) {
  return [
    ...pairs.split('&').filter(pair => !pair.startsWith(`${name}=`)),
    ...occurrencesOf(value).map(each => `${name}=${urlEncoded(each)}`),
  ].join('&');
}

function withField(json, [key, ...deeper], value) {
  if (key === undefined) {
    return value;
  }
  const changed = withField(json?.[key], deeper, value);
  return Array.isArray(json)
    ? json.with(key, changed)
    : {...json, [key]: changed};
}

function pathPlaces(route, call) {
  return route.split('/').flatMap((segment, index) =>
    segment.startsWith('{')
      ? {
          name: `path ${segment}`,
          valid: call.path.split(/[/?]/)[index],
          put({path}, value = '') {
            const [address, query = ''] = path.split('?');
            return {
              path: `${address.split('/').with(index, urlEncoded(value)).join('/')}?${query}`,
            };
          },
        }
      : [],
  );
}

const queryPlace = (call, {name, schema}) => ({
  name: `query ${name}`,
  valid:
    new URLSearchParams(call.path.split('?')[1]).get(name) ?? typicalOf(schema),
  put({path}, value) {
    const [address, query] = path.split('?');
    return {path: `${address}?${withPair(query, name, value)}`};
  },
});

const headerPlace = (call, name) => ({
  name: `header ${name}`,
  valid: call.headers[name] ?? 'text',
  put: ({headers}, value) => ({
    headers: {...headers, [name]: occurrencesOf(value).map(headerEncoded)},
  }),
});

/** The whole body, and every field of it that OpenAPI describes. */
function jsonPlaces(schema, valid, keys = []) {
  const parts = Object.assign(
    schema.items && valid ? {0: schema.items} : {},
    ...(schema.anyOf ?? [schema]).map(({properties}) => properties),
  );
  return [
    {
      name: ['body', ...keys].join('.'),
      valid: valid ?? typicalOf(schema),
      put: ({body, headers}, value) => ({
        body: JSON.stringify(withField(body, keys, value)),
        headers: {...headers, 'content-type': 'application/json'},
      }),
    },
    ...Object.entries(parts).flatMap(([key, part]) =>
      jsonPlaces(part, valid?.[key], [...keys, key]),
    ),
  ];
}

function bodyPlaces({requestBody}, call) {
  const json = requestBody?.content['application/json'];
  if (json) {
    return jsonPlaces(json.schema, call.body);
  }
  // CMI's forms and the reader's text.
  const pairs =
    typeof call.body === 'string' ? [...new URLSearchParams(call.body)] : [];
  return pairs.map(([name, valid]) => ({
    name: `body ${name}`,
    valid,
    put: ({body}, value) => ({body: withPair(body, name, value)}),
  }));
}

function mutationsAt(route, places) {
  return places.flatMap(({name, valid, put}) =>
    [undefined, ...badValuesFor(valid, crc32(route + name))].map(value => ({
      name: `${name}: ${shown(value)}`,
      spoil: call => ({...call, ...put(call, value)}),
    })),
  );
}

const WRONG_BODIES = BODY_TYPES.flatMap(type =>
  ['', '__proto__=1&constructor=2&a=1&a=2', '\0\ufffd{'].map(body => ({
    name: `${type}: ${shown(body)}`,
    spoil: call => ({
      ...call,
      body,
      headers: {...call.headers, 'content-type': type},
    }),
  })),
);

export const bodyMutationsOf = (route, operation, call) =>
  mutationsAt(route, bodyPlaces(operation, call));

export function mutationsOf(route, operation, call) {
  const declaredIn = place =>
    operation.parameters.filter(each => each.in === place);
  const own = mutationsAt(route, [
    ...pathPlaces(route, call),
    ...declaredIn('query').map(parameter => queryPlace(call, parameter)),
    ...declaredIn('header').map(({name}) =>
      headerPlace(call, name.toLowerCase()),
    ),
    // Any change to one of CMI's forms stops at its hash, which comes last.
    ...bodyPlaces(operation, call).slice(
      call.headers['content-type'] === FORM ? -3 : 0,
    ),
  ]);
  const common = mutationsAt(route, [
    ...COMMON_HEADERS.map(name => headerPlace(call, name)),
    queryPlace(call, {name: '__proto__'}),
  ]);
  return [
    ...own,
    ...(call.body ? WRONG_BODIES : []),
    ...fc.sample(fc.constantFrom(...common), {
      seed: crc32(route),
      numRuns: 6,
      unbiased: true,
    }),
  ];
}
