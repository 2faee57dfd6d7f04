import {createRequire} from 'node:module';
import {Font, renderToBuffer} from '@react-pdf/renderer';
import {InvoiceDocument} from './InvoiceDocument';
import type {PrintJob} from './pdf-printer';

const fontFile = (path: string) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}.ttf`);

Font.register({
  family: 'Plex',
  fonts: [
    {
      src: fontFile(
        'ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular',
      ),
    },
    {
      src: fontFile(
        'ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold',
      ),
      fontWeight: 600,
    },
  ],
});
Font.register({
  family: 'Tifinagh',
  src: fontFile('noto-sans-tifinagh/400Regular/NotoSansTifinagh_400Regular'),
});
// Hyphenation would cut Arabic words and undo their shaping.
Font.registerHyphenationCallback(word => [word]);

export default function print(job: PrintJob): Promise<Buffer> {
  return renderToBuffer(InvoiceDocument(job));
}
