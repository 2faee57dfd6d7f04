import {MINUTE} from '@douz/domain/rules/time';
import {http} from './http/client';

/** Takes a path, or one of the server's own absolute addresses such as `pdfUrl`. */
export async function fetchFile(
  address: string,
  params?: object,
): Promise<Blob> {
  const {pathname, search} = new URL(address, window.location.origin);
  const {data} = await http.get<Blob>(pathname + search, {
    params,
    responseType: 'blob',
    timeout: MINUTE,
  });
  return data;
}
