import {createSandbox} from '@douz/dev/sandbox';
import {act, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {beginSession} from '../../src/store/session';

/**
 * Mounts the real root on a new phone and a new in-memory API. `as` is a sample
 * holder to sign in; the other options are the sandbox's.
 */
export async function renderApp({as: holder, ...options} = {}) {
  const sandbox = createSandbox(options);

  async function launch() {
    render(<App backend={sandbox.backend} device={sandbox.device} />);
    await screen.findAllByRole(/button|tab/);
  }

  async function signIn({email, password}) {
    const {data} = await sandbox.api.backstage.http.post('/auth/login', {
      identifier: email,
      password,
    });
    await act(() => beginSession(data.token));
  }

  if (holder) {
    await sandbox.addSampleFamilies();
  }
  await launch();
  if (holder) {
    await signIn(holder);
  }

  return {
    ...sandbox,
    signIn,
    setPhone: change => act(async () => sandbox.phone.setState(change)),
    advanceClock: milliseconds =>
      act(async () => sandbox.advanceClock(milliseconds)),
    /** As when the system kills the app and the member opens it again. */
    async restart() {
      screen.unmount();
      await launch();
    },
  };
}
