import {parsed} from '@douz/domain/client/answers';
import {
  importRunSchema,
  type ImportRequest,
} from '@douz/domain/contracts/imports';
import {MINUTE} from '@douz/domain/rules/time';
import {importPaths as paths} from '../routes/catalogue';
import {http} from './http/client';

interface ImportUpload extends ImportRequest {
  bytes: ArrayBuffer;
}

export const startImport = ({bytes, ...params}: ImportUpload) =>
  parsed(
    importRunSchema,
    http.post(paths.runs, bytes, {
      params,
      headers: {'Content-Type': 'application/octet-stream'},
      timeout: 5 * MINUTE,
    }),
  );

export const fetchImport = (id: string) =>
  parsed(importRunSchema, http.get(paths.run(id)));

export const fetchPastImports = () =>
  parsed(importRunSchema.array(), http.get(paths.runs));
