import {useStore} from 'zustand';
import type {Phone} from '../../device/phone';
import {colourVariables} from '../colours';
import {useMediaQuery} from '../useMediaQuery';
import {DatePrompt} from './DatePrompt';
import {PhotoPrompt} from './PhotoPrompt';
import {SystemDialog} from './SystemDialog';
import './system.css';

/** What the phone's own system would draw over the app. */
export function SystemPrompts({phone}: {phone: Phone}) {
  const {biometricPrompt, locationPrompt, photoPrompt, shareSheet, dateDialog} =
    useStore(phone);
  const isDark = useMediaQuery('(prefers-color-scheme: dark)');

  return (
    <div style={colourVariables(isDark ? 'dark' : 'light')}>
      {biometricPrompt && (
        <SystemDialog
          title="Biometric check"
          choices={{
            [biometricPrompt.cancel]: () => biometricPrompt.answer('cancelled'),
            'Wrong face': () => biometricPrompt.answer('failed'),
            'Right face': () => biometricPrompt.answer('confirmed'),
          }}>
          <svg viewBox="0 0 48 48" aria-hidden className="system-sensor">
            <path d="M4 14v-4a6 6 0 0 1 6-6h4m20 0h4a6 6 0 0 1 6 6v4m0 20v4a6 6 0 0 1-6 6h-4m-20 0h-4a6 6 0 0 1-6-6v-4m12-17v4m16-4v4m-7-4v9h-3m-5 6q7 6 14 0" />
          </svg>
          <p dir="auto">{biometricPrompt.title}</p>
        </SystemDialog>
      )}
      {locationPrompt && (
        <SystemDialog
          title="Allow “Douz” to use your approximate location?"
          choices={{
            'Don’t allow': () => locationPrompt.answer('denied'),
            'While using the app': () => locationPrompt.answer('granted'),
          }}
        />
      )}
      {shareSheet && (
        <SystemDialog
          title="Share with another app"
          choices={{
            Dismiss: () => shareSheet.answer('dismissed'),
            Send: () => shareSheet.answer('shared'),
          }}>
          {'text' in shareSheet ? (
            <p dir="auto">{shareSheet.text}</p>
          ) : (
            <a href={shareSheet.file.uri} download={shareSheet.file.name}>
              {shareSheet.file.name}
            </a>
          )}
        </SystemDialog>
      )}
      {photoPrompt && <PhotoPrompt {...photoPrompt} />}
      {dateDialog && <DatePrompt {...dateDialog} />}
    </div>
  );
}
