import {facilityIds} from '@douz/dev/sample/venues';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {control, openAsNadia, openFacility, press} from './steps';

const rows = () => screen.getAllByTestId('facility-row');

test('lists the nearest first, and neither sends nor saves the position', async () => {
  const position = {lat: 34.020_917, lng: -6.841_653};
  const app = await openAsNadia({locationPermission: 'granted', position});
  const sent = jest.spyOn(app.backend.http.defaults, 'adapter');
  const saved = jest.spyOn(app.device.storage, 'setItem');
  await press('Facilities', 'tab');
  await screen.findByText('Nearest first');
  await press('Al Amal Pool');
  await screen.findByText('Monthly plan');

  expect(sent).toHaveBeenCalled();
  expect(JSON.stringify([sent.mock.calls, saved.mock.calls])).not.toMatch(
    /020917|841653/,
  );
});

test('after a refusal it sorts by city, and asks again only after Settings', async () => {
  const app = await openAsNadia({locationPermission: 'denied'});
  const locate = jest.spyOn(app.device.location, 'locate');
  const leaveAndReturn = async () => {
    await app.setPhone({foreground: 'background'});
    await app.setPhone({foreground: 'active'});
  };
  await press('Facilities', 'tab');
  await screen.findByText(/sorted by city/);
  expect(rows()[0]).toHaveTextContent(/Agadir/);

  await leaveAndReturn();
  expect(locate).toHaveBeenCalledTimes(1);

  await press('Open settings');
  await app.setPhone({locationPermission: 'granted'});
  await leaveAndReturn();
  expect(await screen.findByText('Nearest first')).toBeOnTheScreen();
});

test('a search with no match offers the whole list again', async () => {
  await openAsNadia({locationPermission: 'denied'});
  await press('Facilities', 'tab');
  const search = await screen.findByLabelText('Search by name or city');
  fireEvent.changeText(search, 'amal piscine');
  await waitFor(() => expect(rows()).toHaveLength(1));

  fireEvent.changeText(search, 'zzz');
  await press('Show all facilities');
  expect(await screen.findByText('40 facilities')).toBeOnTheScreen();
});

test('a closure shows its dates and reason in place of "Open now"', async () => {
  await openFacility(await openAsNadia(), facilityIds.closed);
  expect(
    await screen.findByText('Closed from 27 Feb to 10 Mar 2027'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Floor renovation')).toBeOnTheScreen();
  expect(screen.queryByText('Open now')).toBeNull();
});

test('a promotion opens its facility, preselected', async () => {
  await openAsNadia();
  await press(/promotion/i);
  await press('Everyone in the pool');

  expect(await control('heading', 'Al Marjane Pool')).toBeOnTheScreen();
  expect(screen.getByText('Selected')).toBeOnTheScreen();
});

test('coming back to another tab does not read the position', async () => {
  const app = await openAsNadia();
  await app.setPhone({locationPermission: 'granted'});
  fireEvent.press(await screen.findByRole('tab', {name: 'Facilities'}));
  await screen.findByText('Nearest first');
  fireEvent.press(screen.getByRole('tab', {name: 'Cards'}));

  const locate = jest.spyOn(app.device.location, 'locate');
  await app.setPhone({foreground: 'background'});
  await app.setPhone({foreground: 'active'});
  expect(locate).not.toHaveBeenCalled();
});
