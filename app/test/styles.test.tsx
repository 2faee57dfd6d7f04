import {palettes} from '@douz/domain/look/colours';
import {screen} from '@testing-library/react-native';
import {KeyboardAvoidingView} from 'react-native';
import {appOnProfile, press} from './account/steps';
import {renderApp} from './support/renderApp';

test('a screen’s frame fills it, though its class is only passed on', async () => {
  await renderApp();
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView);
  expect(frame.findByType('View')).toHaveStyle({flexGrow: 1, paddingBottom: 0});
});

test('a sheet takes the colours of the theme, and follows its change', async () => {
  await appOnProfile();
  await press(/Theme/);
  expect(await screen.findByRole('radio', {checked: true})).toHaveStyle({
    backgroundColor: palettes.light['lime-tint'],
    paddingStart: 16,
  });

  await press('Dark', 'radio');
  await press(/Theme/);
  expect(await screen.findByRole('radio', {checked: true})).toHaveStyle({
    backgroundColor: palettes.dark['lime-tint'],
  });
});

test('an input keeps both its classes and its own style', async () => {
  await appOnProfile();
  await press('Contact details');
  const input = await screen.findByLabelText('Full name');
  expect(input).toHaveStyle({
    color: palettes.light.ink,
    fontFamily: 'Poppins-Medium',
    fontSize: 14,
  });
  expect(input).toHaveProp('textAlign', 'left');
});
