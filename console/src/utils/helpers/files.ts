import {MINUTE} from '@douz/domain/rules/time';

export function saveFile(file: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}

// A PDF viewer does not say when it has printed, so its frame stays until the next.
let frame: HTMLIFrameElement | undefined;

/** Opens the print dialog. A phone's browser shows no PDF, and saves it instead. */
export function printPdf(pdf: Blob): void {
  if (!navigator.pdfViewerEnabled) {
    saveFile(pdf, 'douz.pdf');
    return;
  }
  if (frame) {
    URL.revokeObjectURL(frame.src);
    frame.remove();
  }
  frame = document.createElement('iframe');
  frame.style.display = 'none';
  frame.src = URL.createObjectURL(pdf);
  frame.addEventListener('load', () => frame?.contentWindow?.print());
  document.body.append(frame);
}
