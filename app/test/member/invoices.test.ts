import {act, screen, waitFor} from '@testing-library/react-native';
import {button, press, renderFamilyApp} from './familyApp';

async function openReceipt() {
  const app = await renderFamilyApp();
  await press('Registrations', 'tab');
  await press('Invoices');
  await press(/Receipt/);
  await waitFor(() => expect(app.phone.getState().pdfView).toBeDefined());
  return app;
}

test('the PDF on screen is the one that is shared, and a failure to share is told', async () => {
  const {phone} = await openReceipt();
  await press('Share PDF');
  const {shareSheet, pdfView} = phone.getState();
  expect(shareSheet).toMatchObject({
    file: pdfView.file,
    mimeType: 'application/pdf',
  });

  await act(async () => shareSheet.answer('unavailable'));
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

test('offline, a PDF opened before still opens, and any other shows its details', async () => {
  const {phone, setPhone} = await openReceipt();
  await press('Back');
  await setPhone({airplaneMode: true});

  await press(/^Invoice/);
  expect(await screen.findByText(/Connect to open the PDF/)).toBeOnTheScreen();
  expect(screen.getByText('Bank card (CMI)')).toBeOnTheScreen();
  expect(await button('Share PDF')).toBeDisabled();
  expect(phone.getState().pdfView).toBeUndefined();

  await press('Back');
  await press(/Receipt/);
  await waitFor(() => expect(phone.getState().pdfView).toBeDefined());
});

test('a PDF that the phone cannot draw can still be shared', async () => {
  const {phone} = await openReceipt();
  await act(async () => phone.getState().pdfView.onError());
  expect(screen.getByText(/cannot be shown here/)).toBeOnTheScreen();
  expect(await button('Share PDF')).toBeEnabled();
});
