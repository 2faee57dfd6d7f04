import {team} from '@douz/dev/sample/staff';
import {venues} from '@douz/dev/sample/venues';
import {found} from '@douz/domain/failures/refusal';
import {expect} from '@playwright/test';
import {words} from '../../harness/finder';
import {fillSignUp, typeMailedCode} from '../support/account';
import {newcomer} from '../support/people';
import {test} from '../support/test';

// In Dakhla, far from every sample facility.
const POSITION = {lat: 23.68477, lng: -15.95798};
const KILOMETRES_A_DEGREE = 111.195;

/** Adds facilities due north of the phone, and gives a way to remove them. */
async function addFacilities({http}, kilometresByName: Record<string, number>) {
  const {email, password} = found(team.find(({role}) => role === 'admin'));
  const {data: session} = await http.post('/staff/login', {email, password});
  const admin = http.create({
    headers: {Authorization: `Bearer ${session.token}`},
  });
  const added = await Promise.all(
    Object.entries(kilometresByName).map(([name, kilometres]) =>
      admin.post('/staff/catalogue/facilities', {
        names: {fr: name},
        cityNames: {fr: 'Dakhla'},
        phone: null,
        lat: POSITION.lat + kilometres / KILOMETRES_A_DEGREE,
        lng: POSITION.lng,
      }),
    ),
  );
  return () =>
    Promise.all(
      added.map(({data}) =>
        admin.delete(`/staff/catalogue/facilities/${data.id}`),
      ),
    );
}

/** Top to bottom as drawn, since the list recycles its rows out of order. */
function rowsOf(page) {
  return page
    .getByTestId('facility-row')
    .evaluateAll(rows =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(row => row.innerText.split('\n')),
    );
}

test('1. Fresh install, new account → open Home → the empty state shows both "Find a facility" and "Link a registration"', async ({
  app,
  backstage,
}) => {
  const person = newcomer();
  await app.tap('auth.createAccount');
  await fillSignUp(app, person);
  await typeMailedCode(app, backstage, person.email);

  await app.see(words('No subscription yet'));
  await expect(app.button(words('Find a facility'))).toBeInViewport();
  await expect(app.button(words('Link a registration'))).toBeInViewport();
});

test('2. Location granted, three facilities at 2 km, 10 km and 40 km → open Facilities → the list shows them in that order and no coordinates appear in network logs', async ({
  app,
  page,
  context,
  parent,
  backstage,
}) => {
  const remove = await addFacilities(backstage, {
    Argoub: 40,
    Corniche: 2,
    Baie: 10,
  });
  const log = [];
  context.on('request', request => log.push(request));
  await app.phone.set({position: POSITION});
  await app.signInAs(parent);

  await app.goTo('Facilities');
  await app.phone.answer('While using the app');
  await expect
    .poll(async () =>
      (await rowsOf(page)).slice(0, 3).map(row => row.slice(0, 3)),
    )
    .toEqual([
      ['Corniche', 'Dakhla', '2.0 km'],
      ['Baie', 'Dakhla', '10 km'],
      ['Argoub', 'Dakhla', '40 km'],
    ]);

  // Coming back makes the app call the server again, now that it knows where it is.
  await Promise.all([
    page.waitForResponse('/subscriptions'),
    app.phone.leaveAppFor(1),
  ]);
  await app.tap(words('Corniche'));
  await app.see('facilities.noPlans');

  expect(log.map(request => new URL(request.url()).pathname)).toContain(
    '/facilities',
  );
  for (const request of log) {
    const sent = JSON.stringify([
      request.url(),
      await request.allHeaders(),
      request.postData(),
    ]);
    expect(sent).not.toMatch(
      /\b(23\.[67]|15\.9|lat|lng|lon|latitude|longitude)\d*\b/i,
    );
  }
  await remove();
});

test('3. Location denied → open Facilities → the list is alphabetical by city and a notice is shown', async ({
  app,
  page,
  parent,
}) => {
  // Tall enough for the list to draw every row.
  await page.setViewportSize({width: 390, height: 8000});
  await app.signInAs(parent);

  await app.goTo('Facilities');
  await app.phone.answer('Don’t allow');

  await app.see('facilities.location.denied');
  await expect
    .poll(async () => (await rowsOf(page)).map(([_name, city]) => city))
    .toEqual(venues.map(({facility}) => facility.cityNames.en).sort());
});
