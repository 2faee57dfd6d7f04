import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The words on a PDF's first page. */
export async function textOfPdf(data: ArrayBuffer): Promise<string> {
  const pdf = await getDocument({data}).promise;
  const {items} = await (await pdf.getPage(1)).getTextContent();
  await pdf.destroy();
  return items
    .map(item => ('str' in item ? item.str : ''))
    .join(' ')
    .normalize('NFKC')
    .replace(/\s+/g, ' ');
}
