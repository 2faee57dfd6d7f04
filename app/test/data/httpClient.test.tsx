import {createSandbox} from '@douz/dev/sandbox';
import {HOUR, MINUTE, SECOND} from '@douz/domain/rules/time';
import {render} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {DeviceProvider} from '../../src/device/DeviceProvider';
import {i18n} from '../../src/i18n/i18n';
import {createHttpClient} from '../../src/services/http/createHttpClient';
import {serverNow, useClock} from '../../src/store/clock';
import {useConnection} from '../../src/store/connection';
import {beginSession, endSession, useSession} from '../../src/store/session';

const NOON = Date.parse('2027-03-01T12:00Z');
const adapter = jest.fn();
const http = createHttpClient({baseURL: 'https://douz.test', adapter});
let clocks;

function pass(milliseconds) {
  clocks.wall += milliseconds;
  clocks.monotonic += milliseconds;
}

function answerAt(serverTime, delay = 0) {
  adapter.mockImplementation(async config => {
    pass(delay);
    const headers = {'x-server-time': new Date(serverTime).toISOString()};
    return {status: 200, headers, config};
  });
  return http.get('/health');
}

function failWith({code, status, data}) {
  adapter.mockImplementation(async config => {
    const response = status && {status, data, headers: {}, config};
    throw new AxiosError('Failed', code, config, null, response);
  });
  return http.get('/account').catch(error => error);
}

beforeEach(async () => {
  clocks = {wall: NOON + HOUR, monotonic: 0};
  const clock = {
    wallTime: () => clocks.wall,
    monotonicTime: () => clocks.monotonic,
  };
  render(<DeviceProvider device={{...createSandbox().device, clock}} />);
  await useClock.persist.rehydrate();
  await beginSession('secret');
});

describe('a request', () => {
  test('carries the token and the language, and waits 15 s', async () => {
    await i18n.changeLanguage('ar');
    const {config} = await answerAt(NOON);
    expect(config.timeout).toBe(15_000);
    expect(config.headers.toJSON()).toMatchObject({
      Authorization: 'Bearer secret',
      'Accept-Language': 'ar',
    });
  });

  test.each(['https://other.test/a', '//other.test/a'])(
    'for %s stays on our server',
    async url => {
      await answerAt(NOON);
      const {config} = await http.get(url);
      expect(new URL(http.getUri(config)).host).toBe('douz.test');
    },
  );
});

test('an answer that comes after sign-out is dropped', async () => {
  const late = answerAt(NOON);
  endSession('signed_out');
  await expect(late).rejects.toMatchObject({code: 'unauthenticated'});
});

describe('a failure', () => {
  const refusal = (status, code) => ({status, data: {code, message: ''}});

  test.each([
    [{code: 'ERR_NETWORK'}, 'offline', false],
    [{code: 'ECONNABORTED'}, 'timeout', false],
    [{status: 502, data: '<h1>Bad gateway</h1>'}, 'unavailable', false],
    [refusal(503, 'processor_unavailable'), 'processor_unavailable', true],
    [refusal(422, 'from_a_newer_server'), 'server_error', true],
    [refusal(403, 'wrong_password'), 'wrong_password', true],
  ])('%j is %s', async (failure, code, serverAnswers) => {
    expect(await failWith(failure)).toMatchObject({code});
    expect(useConnection.getState()).toMatchObject({serverAnswers});
    expect(useSession.getState().token).toBe('secret');
  });

  test('401 ends the session', async () => {
    await failWith(refusal(401, 'unauthenticated'));
    expect(useSession.getState()).toEqual({token: null, ended: 'expired'});
  });

  test('401 for an earlier session leaves the present one alone', async () => {
    const late = failWith(refusal(401, 'unauthenticated'));
    useSession.setState({token: 'newer'});
    await late;
    expect(useSession.getState().token).toBe('newer');
  });
});

describe('on a phone set an hour wrong, the clock', () => {
  beforeEach(() => answerAt(NOON));

  test('is the server’s time plus what has elapsed', () => {
    pass(MINUTE);
    expect(serverNow()).toBe(NOON + MINUTE);
  });

  test('is not set back by a slow answer', async () => {
    await answerAt(NOON + SECOND, 12 * SECOND);
    expect(serverNow()).toBe(NOON + 12 * SECOND);
  });

  test('is not set back with the phone’s own', () => {
    clocks.wall -= HOUR;
    pass(MINUTE);
    expect(serverNow()).toBe(NOON + MINUTE);
  });

  test('counts the time that the phone slept', () => {
    clocks.wall += 8 * MINUTE;
    expect(serverNow()).toBe(NOON + 8 * MINUTE);
  });

  test('is right after a restart with no network', async () => {
    clocks = {wall: clocks.wall + MINUTE, monotonic: 5 * HOUR};
    await useClock.persist.rehydrate();
    expect(serverNow()).toBe(NOON + MINUTE);
  });
});
