import {Platform} from 'react-native';

/** Makes the enclosing block's tests run as on that phone. */
export function runOn(os) {
  let replaced;
  beforeEach(() => {
    replaced = jest.replaceProperty(Platform, 'OS', os);
  });
  afterEach(() => replaced.restore());
}
