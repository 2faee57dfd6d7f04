import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button/Button';
import {useSinglePress} from '../../components/Button/useSinglePress';
import {Notice} from '../../components/Notice/Notice';
import {useForeground} from '../../device/useForeground';
import {useLockSettings} from '../../store/lock';
import {useBiometrics} from './useBiometrics';
import {LockFrame} from './LockFrame';

interface Props {
  onUnlock: () => void;
  onGiveUp: () => void;
}

export function UnlockBySensor({onUnlock, onGiveUp}: Props) {
  const {t} = useTranslation();
  const state = useForeground();
  const {kind, glyph, prompt} = useBiometrics();
  const failures = useLockSettings(settings => settings.biometricFailures);

  const {press: ask} = useSinglePress(async () => {
    const outcome = await prompt();
    if (outcome === 'confirmed') {
      onUnlock();
    } else if (outcome === 'failed') {
      useLockSettings.setState({biometricFailures: failures + 1});
    } else if (outcome === 'unavailable') {
      onGiveUp();
    }
  });

  // Only once: on iOS the end of a prompt makes the app active again.
  const hasAsked = useRef(false);
  useEffect(() => {
    if (state === 'active' && !hasAsked.current) {
      hasAsked.current = true;
      void ask();
    }
  }, [state, ask]);

  return (
    <LockFrame
      lead={t(`lock.lead.${kind}`)}
      footer={
        <>
          {failures > 0 && (
            <Notice key={failures} tone="danger" message={t('lock.failed')} />
          )}
          <Button glyph={glyph} label={t('lock.unlock')} onPress={ask} />
          <Button
            variant="secondary"
            label={t('lock.usePassword')}
            onPress={onGiveUp}
          />
        </>
      }
    />
  );
}
