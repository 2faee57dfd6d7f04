import type {PropsWithChildren} from 'react';
import {FileTrigger} from 'react-aria-components';
import {Button} from '../../components/Button/Button';

export function FileButton({
  onFile,
  children,
}: PropsWithChildren<{onFile: (file: File) => void}>) {
  return (
    <FileTrigger
      acceptedFileTypes={['.xlsx', '.csv', '.tsv', '.txt']}
      onSelect={files => files?.[0] && onFile(files[0])}>
      <Button>{children}</Button>
    </FileTrigger>
  );
}
