import {startInbox} from '../inbox/inbox';
import {operatorEnv} from './operator';

/** Everything that the server calls, and the settings that point it there. */
export async function startStandIns() {
  const inbox = await startInbox();
  return {
    inbox,
    env: {...operatorEnv, ...inbox.env},
    async stop(): Promise<void> {
      await inbox.stop();
    },
  };
}
