import {returnAt} from '@douz/app/src/device/native/paymentAddresses';
import type {HostedPageProps} from '@douz/app/src/device/views';
import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'zustand';
import type {Phone} from '../../device/phone';

export function HostedFrame({
  phone,
  url,
  label,
  onLoad,
  onError,
  onReturn,
}: HostedPageProps & {phone: Phone}) {
  const isCutOff = useStore(phone, state => state.airplaneMode);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (isCutOff) {
      fail();
    }
  }, [isCutOff]);

  function report(frame: HTMLIFrameElement): void {
    // The return page shares our origin. A processor's page hides its address.
    const outcome = returnAt(url, frame.contentDocument?.URL ?? '');
    if (outcome) {
      onReturn(outcome);
    } else {
      onLoad();
    }
  }

  return isCutOff ? null : (
    <iframe
      className="hosted-page"
      src={url}
      title={label}
      onLoad={event => report(event.currentTarget)}
    />
  );
}
