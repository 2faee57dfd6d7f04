import {parsed} from '@douz/domain/client/answers';
import {passBatchSchema} from '@douz/domain/contracts/access';
import {MOST_PASSES} from '@douz/domain/rules/passes';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';

export const passService = (http: AxiosInstance) => ({
  fetchBatch: () =>
    parsed(
      passBatchSchema,
      http.get(paths.passes, {params: {count: MOST_PASSES}}),
    ),
});
