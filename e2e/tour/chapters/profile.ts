import {familyHolder} from '@douz/dev/sample/logins';
import {acceptLockOffer, fillSignIn} from '../../app/support/account';
import {words} from '../../harness/finder';
import type {Tour} from '../chapter';

export async function profile({app, show}: Tour) {
  await app.signInAs(familyHolder);
  await app.goTo('Profile');
  await show('menu', 'profile.family.size', {count: 5});

  for (const [name, row, landmark] of [
    ['language', 'profile.language', 'profile.language'],
    ['theme', 'profile.theme.title', 'profile.theme.dark'],
    ['sign-out', 'profile.signOut.label', 'profile.signOut.message'],
  ]) {
    await app.tap(row);
    await show(name, landmark);
    await app.tap('common.close');
  }

  await app.tap('profile.password.title');
  await show('password', 'fields.currentPassword');
  await app.back();

  await app.tap('profile.details.title');
  await show('details', 'profile.details.whyConfirm');
  for (const channel of ['email', 'sms']) {
    await app.tap(`profile.contact.${channel}.title`);
    await show(`contact-${channel}`, `profile.contact.${channel}.lead`);
    await app.back();
  }
  await app.back();

  await app.tap('profile.family.title');
  await show('beneficiaries', 'profile.family.add');
  await app.tap(words('Adam Alaoui'));
  await show('beneficiary', 'profile.family.subscribed');
  await app.back();
  await app.tap(words('Lina Alaoui'));
  await app.tap('profile.family.remove.label');
  await show('beneficiary-removal', 'profile.family.remove.message');
  await app.tap('common.close');
  await app.back();

  await app.tap('profile.family.add');
  await show('new-beneficiary', 'profile.photo.add');
  await app.tap('profile.photo.add');
  await app.tap('profile.photo.library');
  await app.phone.answer('Use a sample photo');
  await app.tap('profile.photo.change');
  await show('photo', 'profile.photo.why');
  await app.tap('profile.photo.camera');
  await app.phone.answer('Don’t allow');
  await show('photo-denied', 'profile.photo.denied');
}

export async function account({app, show, parent}: Tour) {
  await parent.subscribe();
  await app.signInAs(parent);
  await app.phone.openLink('profile/details');
  await app.tap('profile.contact.sms.title');
  await app.field('fields.password').fill(parent.password);
  await app.tap('auth.ask.send');
  await show('contact-code', 'fields.code');
  await app.back();

  await app.restart();
  await app.goTo('Profile');
  await app.tap('profile.deletion.title');
  await show('deletion-losses', 'profile.deletion.lost');
  await app.tap('common.continue');
  await show('deletion-word', 'profile.deletion.cardsStop');
  await app.page.getByRole('textbox').fill('DELETE');
  await app.tap('common.continue');
  await show('deletion-password', 'profile.deletion.proveIt');
  await app.field('fields.password').fill(parent.password);
  await app.tap('profile.deletion.confirm');
  await show('deleted', 'auth.welcome.deleted');
}

export async function lock({app, show, parent}: Tour) {
  await app.phone.set({biometrics: 'faceId'});
  await app.tap('auth.signIn.title');
  await fillSignIn(app, parent);
  await show('offer', 'lock.offer.faceId');
  await acceptLockOffer(app);

  await app.restart();
  await app.phone.answer(app.t('common.cancel'));
  await show('locked', 'lock.lead.faceId');
  await app.tap('lock.unlock');
  await app.phone.answer('Wrong face');
  await show('not-recognised', 'lock.failed');
  await app.tap('lock.usePassword');
  await show('password', 'lock.password.lead');

  await app.field('fields.password').fill(parent.password);
  await app.tap('lock.unlock');
  await app.goTo('Profile');
  await show('switch', 'lock.switch.label');
}
