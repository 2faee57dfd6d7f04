import {unlinkedRegistration} from '@douz/dev/sample/logins';
import {expect} from '@playwright/test';
import {openMember} from './support/families';
import {sampleStaff, test} from './support/test';

const EVERYTHING = [
  'counter',
  'members',
  'gate',
  'catalogue',
  'import',
  'money',
  'staff',
  'audit',
];

const VIEWS = [
  {role: 'cashier', home: 'counter', sections: ['counter', 'members']},
  {role: 'guard', home: 'gate', sections: ['gate']},
  {role: 'manager', home: 'money', sections: EVERYTHING},
  {role: 'admin', home: 'money', sections: EVERYTHING},
] as const;

// The sample team's accounts are in French, which the console takes at sign-in.
test.use({locale: 'fr'});

for (const {role, home, sections} of VIEWS) {
  test(`the ${role} opens on ${home}, and sees only that role’s sections`, async ({
    desk,
    page,
  }) => {
    await desk.open();
    await desk.signIn(sampleStaff(role));

    await expect(page.getByRole('heading', {level: 1})).toHaveText(
      desk.t(`frame.sections.${home}`),
    );
    await expect(page.getByRole('navigation').getByRole('link')).toHaveText(
      sections.map(name => desk.t(`frame.sections.${name}`)),
    );
    await expect(desk.button('frame.workingAt')).toBeVisible({
      visible: role === 'admin',
    });
  });
}

test('a cashier who signs in at a manager’s page gets the counter, and cannot refund', async ({
  desk,
  page,
}) => {
  await desk.open('money');
  await desk.signIn(sampleStaff('cashier'));
  await expect(page).toHaveURL('/console/counter');

  const {reference, fullName} = unlinkedRegistration;
  await desk.goTo('members');
  await openMember(desk, reference, fullName);
  await desk.tap('members.actionsFor', {reference});
  await expect(page.getByRole('menuitem')).toHaveText([
    desk.t('counter.slip.print'),
  ]);
});

test('a manager can invite only cashiers and guards', async ({
  desk,
  page,
  openAs,
}) => {
  await openAs('manager', 'staff');
  await desk.tap('staff.invite');
  await desk.tap('staff.role');
  await expect(page.getByRole('option')).toContainText([
    desk.t('roles.cashier'),
    desk.t('roles.guard'),
  ]);
  await expect(page.getByRole('option')).toHaveCount(2);
});
