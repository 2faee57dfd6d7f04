import {createSandbox} from '@douz/dev/sandbox';
import {HOUR, MINUTE, SECOND, toIso} from '@douz/domain/rules/time';
import {QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';
import {DeviceProvider} from '../../src/device/DeviceProvider';
import {usePaymentWatch} from '../../src/utils/hooks/payment';
import {ServicesContext} from '../../src/utils/hooks/services';
import {createQueryClient} from '../../src/utils/query/client';

jest.mock('@react-navigation/native', () => ({useIsFocused: () => true}));
jest.useFakeTimers();

const getStatus = jest.fn(async () => 'pending');
const wait = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

function watch(method) {
  const {device} = createSandbox();
  const client = createQueryClient();
  const order = {
    id: 'order',
    method,
    status: 'pending',
    expiresAt: toIso(Date.now() + HOUR),
  };
  const wrapper = ({children}) => (
    <DeviceProvider device={device}>
      <ServicesContext value={{payments: {getStatus}}}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </ServicesContext>
    </DeviceProvider>
  );
  return renderHook(() => usePaymentWatch(order), {wrapper}).result;
}

test('a card order is polled every 3 s for 2 minutes, then only on request', async () => {
  const watching = watch('card');
  await wait(2 * MINUTE - SECOND);
  expect(getStatus).toHaveBeenCalledTimes(40);
  expect(watching.current.isWatching).toBe(true);

  await wait(SECOND);
  getStatus.mockClear();
  await wait(MINUTE);
  expect(watching.current.isWatching).toBe(false);
  expect(getStatus).not.toHaveBeenCalled();

  await act(async () => watching.current.watchAgain());
  await wait(SECOND);
  expect(getStatus).toHaveBeenCalledTimes(1);
});

test('a counter code is polled for as long as it is shown', async () => {
  watch('counter');
  await wait(3 * MINUTE);
  getStatus.mockClear();
  await wait(3 * SECOND);
  expect(getStatus).toHaveBeenCalledTimes(1);
});
