import {startInbox} from '../inbox/inbox';
import type {MessageStore} from '../inbox/message';
import {startCmi} from '../processors/cmi';
import {startFatourati} from '../processors/fatourati';
import {operatorEnv} from './operator';

/** Free ones by default. A phone needs fixed ones, to forward them. */
export type ProcessorPorts = {cmi?: number; fatourati?: number};

/** Everything that the server calls, and the settings that point it there. */
export async function startStandIns(
  ports: ProcessorPorts = {},
  messageStore?: MessageStore,
) {
  const inbox = await startInbox(messageStore);
  const cmi = await startCmi(ports.cmi);
  const fatourati = await startFatourati(ports.fatourati);
  return {
    inbox,
    fatourati,
    env: {...operatorEnv, ...inbox.env, ...cmi.env, ...fatourati.env},
    async stop(): Promise<void> {
      await Promise.all([inbox.stop(), cmi.stop(), fatourati.stop()]);
    },
  };
}
