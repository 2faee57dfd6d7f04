import {familyHolder} from '@douz/dev/sample/logins';
import {screen} from '@testing-library/react-native';
import {ApiError} from '../../src/services/http/ApiError';
import {renderApp} from '../support/renderApp';
import {answer, appOnProfile, pickBirthDate, press, shown, type} from './steps';

const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

async function appOnFilledForm() {
  const app = await appOnProfile();
  await press(/Beneficiaries/);
  await press('Add a beneficiary');
  await type('Full name', 'ياسين التازي');
  await pickBirthDate(app, '2015-06-15');
  return app;
}

async function takePhoto(app, outcome) {
  await press(/Add a photo/);
  await press('Take a photo');
  await answer(app, 'photoPrompt', outcome);
}

test('a person is added to the list, and removed from it', async () => {
  const app = await appOnFilledForm();
  await press('Save');
  await press(/ياسين/);
  await type('Full name', 'A change that removal makes moot');
  await press('Remove this person');
  await press('Remove');
  await shown('Bring your family');
  expect(await app.holder.family()).toHaveLength(1);
});

test('when the answer is lost, saving again adds nobody twice', async () => {
  const app = await appOnFilledForm();
  const {post} = app.backend.http;
  jest
    .spyOn(app.backend.http, 'post')
    .mockImplementationOnce(async (...call) => {
      await post(...call);
      throw new ApiError('timeout');
    });
  await press('Save');
  await shown(/took too long/);

  await press('Save');
  await screen.findByRole('button', {name: /ياسين/});
  expect(await app.holder.family()).toHaveLength(2);
});

test('when only the photo fails, saving again adds nobody twice', async () => {
  const app = await appOnFilledForm();
  await takePhoto(app, {status: 'picked', base64: ONE_PIXEL});
  jest
    .spyOn(app.backend.http, 'put')
    .mockRejectedValueOnce(new ApiError('unreadable_photo'));
  await press('Save');
  await shown(/photo could not be read/);

  await press('Save');
  await shown('Add a beneficiary');
  expect(await app.holder.family()).toMatchObject([
    {relation: 'self'},
    {relation: 'child', birthDate: '2015-06-15', photoUrl: expect.any(String)},
  ]);
});

test('a refused camera points to the settings', async () => {
  const app = await appOnFilledForm();
  await takePhoto(app, {status: 'denied'});
  await press('Open settings');
  expect(app.phone.getState().openedLinks).toEqual(['settings:']);
});

test('someone with a subscription cannot be removed', async () => {
  await renderApp({as: familyHolder});
  await press('Profile', 'tab');
  await press(/Beneficiaries/);
  await press(/Adam/);
  await shown(/can be removed once it has ended/);
  expect(screen.queryByText('Remove this person')).toBeNull();
});
