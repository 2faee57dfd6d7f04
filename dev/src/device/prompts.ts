import type {Device} from '@douz/app/src/device/Device';
import type {ShareOutcome} from '@douz/app/src/device/prompts';
import type {Phone, Prompts, Shared} from './phone';

/** The parts of a device that wait for the phone's owner. */
export function promptsOf(
  phone: Phone,
): Pick<Device, 'biometrics' | 'location' | 'photos' | 'sharing'> {
  function ask<Answer>(prompt: keyof Prompts, question: object = {}) {
    return new Promise<Answer>(resolve => {
      // A second request joins the prompt that is already open.
      const earlier: {answer(given: unknown): void} | undefined =
        phone.getState()[prompt];
      function answer(given: Answer): void {
        phone.setState({[prompt]: undefined});
        earlier?.answer(given);
        resolve(given);
      }
      phone.setState({[prompt]: {...question, answer}});
    });
  }

  const share = (shared: Shared) => ask<ShareOutcome>('shareSheet', shared);

  return {
    biometrics: {
      enrolled: async () => phone.getState().biometrics ?? undefined,
      prompt: async texts =>
        phone.getState().biometrics
          ? ask('biometricPrompt', texts)
          : 'unavailable',
    },
    location: {
      async locate() {
        if (phone.getState().locationPermission === 'ask') {
          phone.setState({locationPermission: await ask('locationPrompt')});
        }
        const {locationPermission, position} = phone.getState();
        if (locationPermission === 'denied') {
          return {status: 'denied'};
        }
        return position
          ? {status: 'found', coordinates: position}
          : {status: 'unavailable'};
      },
    },
    photos: {pick: source => ask('photoPrompt', {source})},
    sharing: {
      shareText: text => share({text}),
      shareFile: (file, mimeType) => share({file, mimeType}),
    },
  };
}
