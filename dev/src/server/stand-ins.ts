import {operatorEnv} from './operator';

/** Everything that the server calls, and the settings that point it there. */
export async function startStandIns() {
  return {
    env: {...operatorEnv},
    async stop(): Promise<void> {},
  };
}
