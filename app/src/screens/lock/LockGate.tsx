import {clsx} from 'clsx';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Logo} from '../../assets/Logo';
import {SheetHost} from '../../components/Sheet/SheetHost';
import {LockedContext} from '../../utils/lock/useLocked';
import {LockScreen} from './LockScreen';
import type {Lock} from './useLock';

/**
 * At launch, the app is not drawn until it is unlocked. Later it is only hidden,
 * so that a payment in progress is still there afterwards.
 */
export function LockGate({
  lockedBy,
  isAway,
  unlock,
  children,
}: PropsWithChildren<Lock>) {
  const isLocked = lockedBy !== null;
  return (
    <>
      {/* Not `display: none`, with which iOS would destroy a web view. */}
      <View
        aria-hidden={isLocked}
        collapsable={false}
        className={clsx('flex-1', isLocked && 'opacity-0 web:invisible')}>
        <LockedContext value={isLocked}>
          {lockedBy !== 'launch' && children}
        </LockedContext>
      </View>
      {isLocked && (
        <View className="absolute inset-0 bg-page">
          <SheetHost>
            <LockScreen onUnlock={unlock} />
          </SheetHost>
        </View>
      )}
      {/* For the app switcher's picture, which also shows first on return. */}
      {isAway && !isLocked && (
        <View
          testID="privacy-cover"
          className="absolute inset-0 items-center justify-center bg-page">
          <Logo size={72} />
        </View>
      )}
    </>
  );
}
