import {networkSchema} from '@douz/domain/contracts/network';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';
import {parsed} from './http/answers';

export const networkService = (http: AxiosInstance) => ({
  describe: () => parsed(networkSchema, http.get(paths.network)),
  async probe() {
    await http.get(paths.health);
  },
});
