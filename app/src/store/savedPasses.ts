// Passes open a gate, so they are kept in the keychain, apart from the other answers.
import {passBatchSchema, type PassBatch} from '@douz/domain/contracts/access';
import {getDevice} from '../device/DeviceProvider';

const KEY = 'passes';

export function savePasses(batch: PassBatch): Promise<void> {
  return getDevice().secureStorage.setItem(KEY, JSON.stringify(batch));
}

export async function loadPasses(): Promise<PassBatch | undefined> {
  const saved = await getDevice().secureStorage.getItem(KEY);
  return saved ? passBatchSchema.parse(JSON.parse(saved)) : undefined;
}
