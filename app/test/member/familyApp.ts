import {familyHolder} from '@douz/dev/sample/logins';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

/** The sample family on a Wednesday morning. The children swim at 15:00. */
export function renderFamilyApp(options = {}) {
  return renderApp({
    as: familyHolder,
    now: Date.parse('2027-03-10T10:00Z'),
    ...options,
  });
}

export const button = name => screen.findByRole('button', {name});

export async function press(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, {name});
  await act(async () => {
    fireEvent.press(control);
  });
}
