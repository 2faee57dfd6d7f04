import {expect} from '@playwright/test';
import {test} from './support/test';

test('a sheet that is opened while another slides away stays open', async ({
  app,
  page,
  parent,
}) => {
  await app.signInAs(parent);
  await app.goTo('Profile');
  await app.tap('profile.theme.title');

  await app.tap('common.close');
  await app.button('profile.signOut.label').dispatchEvent('click');

  await expect(page.getByRole('dialog', {includeHidden: true})).toHaveCount(1);
  await expect(app.dialog('profile.signOut.question')).toBeVisible();
  await app.tap('profile.signOut.label');
  await app.see('auth.welcome.title');
});
