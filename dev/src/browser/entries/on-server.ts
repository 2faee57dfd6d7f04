import {createHttpPaymentGateway} from '@douz/app/src/services/payments';
import axios from 'axios';
import {serverBackstage} from '../../backstage/server-backstage';
import {CONTROLS_PATH} from '../../paths';
import {mount} from '../mount';

mount({
  isInMemory: false,
  server: axios.getAdapter('xhr'),
  backstage: serverBackstage({apiUrl: '/', controlsUrl: CONTROLS_PATH}),
  paymentsOver: createHttpPaymentGateway,
});
