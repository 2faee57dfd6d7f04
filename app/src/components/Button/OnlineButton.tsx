import type {ComponentProps} from 'react';
import {useOnline} from '../../utils/hooks/connection';
import {Text} from '../Text/Text';
import {Button} from './Button';

interface Props extends ComponentProps<typeof Button> {
  offlineReason: string;
}

/** A button that needs the server. Offline, it is disabled and says why. */
export function OnlineButton({offlineReason, disabled, ...button}: Props) {
  const isOnline = useOnline();
  return (
    <>
      {!isOnline && (
        <Text variant="small" colour="ink-soft" centred>
          {offlineReason}
        </Text>
      )}
      <Button {...button} disabled={disabled || !isOnline} />
    </>
  );
}
