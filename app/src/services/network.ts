import {parsed} from '@douz/domain/client/answers';
import {networkSchema} from '@douz/domain/contracts/network';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';

export const networkService = (http: AxiosInstance) => ({
  describe: () => parsed(networkSchema, http.get(paths.network)),
  async probe() {
    await http.get(paths.health);
  },
});
