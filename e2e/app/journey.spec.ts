import {found} from '@douz/domain/failures/refusal';
import {directionOf} from '@douz/domain/format/language';
import {expect} from '@playwright/test';
import {words} from '../harness/finder';
import {textOfPdf} from '../harness/pdf';
import {fillSignUp, typeMailedCode} from './support/account';
import {openCard, passGate, SESSION} from './support/gate';
import {pool} from './support/offers';
import {newcomer, son} from './support/people';
import {test} from './support/test';
import * as wizard from './support/wizard';

const FAMILIES = [
  {
    locale: 'en-GB',
    mothersName: 'Nadia Tazi',
    sonsName: 'Rayan Tazi',
    sought: 'amal',
  },
  {
    locale: 'ar-MA',
    mothersName: 'نادية التازي',
    sonsName: 'ريان التازي',
    sought: 'الامل',
  },
];

for (const {locale, mothersName, sonsName, sought} of FAMILIES) {
  test.describe(locale, () => {
    test.use({locale});

    test('a parent goes from sign-up to the turnstile', async ({
      app,
      page,
      backstage,
    }) => {
      const mother = {...newcomer(), fullName: mothersName};
      const child = {...son, fullName: sonsName};
      const poolName = app.format.name(pool.facility.names);

      await test.step('signs up with the code from her inbox', async () => {
        await app.tap('auth.createAccount');
        await fillSignUp(app, mother);
        await typeMailedCode(app, backstage, mother.email);
        await app.see('home.greeting', {name: mother.fullName});
        await expect(app.home).toHaveCSS(
          'direction',
          directionOf(app.language),
        );
      });

      await test.step('finds a facility', async () => {
        await app.tap('subscription.findFacility');
        await app.phone.answer('While using the app');
        await page.getByRole('searchbox').pressSequentially(sought);
        await app.see('facilities.count', {count: 1});
        await app.tap(words(poolName));
      });

      await test.step('registers herself and a child, and pays by card', async () => {
        await wizard.choosePlan(app, pool);
        await wizard.chooseSlots(app, pool);
        await wizard.addPerson(app, child);
        await wizard.choosePeople(app, [mother]);
        await wizard.expectTotal(app, 300);
        await wizard.placeOrder(app, 'cmi', 300);
        await expect(
          page.frameLocator('iframe').locator('html:has([value=approve])'),
        ).toHaveAttribute('lang', app.language);
        await wizard.cmiButton(app, 'approve').click();
        await app.see('payment.success.title');
      });

      await test.step('opens and shares the receipt', async () => {
        await app.tap('payment.success.receipt');
        await expect(app.pdfPage).toBeVisible();
        await app.tap('invoices.share');
        const shared = await app.phone.prompt
          .getByRole('link')
          .getAttribute('href');
        const receipt = await textOfPdf(
          await (await fetch(found(shared))).arrayBuffer(),
        );
        expect(receipt).toContain(app.t('invoices.kind.receipt'));
        expect(receipt).toContain(mother.fullName);
        expect(receipt).toContain(child.fullName);
        expect(receipt).toContain(app.format.number(300, 2));
        await app.phone.answer('Send');
        await app.back();
      });

      await test.step('has a card for each of them', async () => {
        await app.tap('payment.success.cards');
        await expect(app.button(words(poolName))).toContainText([
          mother.fullName,
          child.fullName,
        ]);
      });

      await app.phone.waitUntil(SESSION);
      for (const [theme, person] of Object.entries({
        light: mother,
        dark: child,
      })) {
        await test.step(`gets through the gate in the ${theme} theme`, async () => {
          await app.goTo('Profile');
          await app.tap('profile.theme.title');
          await app.radio(`profile.theme.${theme}`).click();
          await expect(
            page.getByRole('dialog', {includeHidden: true}),
          ).toHaveCount(0);
          await openCard(app, person);

          expect(await passGate(app, backstage)).toEqual({result: 'granted'});
          expect(await passGate(app, backstage)).toEqual({
            result: 'denied',
            reason: 'already_entered',
          });
          expect(await app.phone.state()).toMatchObject({
            brightnessRaised: true,
          });
          await app.back();
        });
      }

      await app.goTo('Home');
      await expect(
        app.text('subscription.sessionCount', {count: 1}),
      ).toHaveCount(2);
      expect(await app.phone.state()).toMatchObject({brightnessRaised: false});
    });
  });
}
