import {fireEvent, render, screen} from '@testing-library/react-native';
import {PdfView} from '../../src/device/native/PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test('it shows the cached file, and tells when that cannot be read', () => {
  const onError = jest.fn();
  const file = {name: 'R-1.pdf', uri: 'file:///cache/documents/R-1.pdf'};
  render(<PdfView file={file} label="Receipt" onError={onError} />);

  const pdf = screen.UNSAFE_getByType('Pdf');
  expect(pdf).toHaveProp('source', {uri: file.uri});
  fireEvent(pdf, 'error', new Error('File not in PDF format or corrupted'));
  expect(onError).toHaveBeenCalledTimes(1);
});
