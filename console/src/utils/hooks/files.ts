import {skipToken, useMutation, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {fetchFile} from '../../services/files';
import {printPdf, saveFile} from '../helpers/files';
import {useFailureToast} from './errors';

interface Download {
  path: string;
  params?: object;
  fileName: string;
}

const meta = {changesNothing: true};

export function useDownload() {
  return useMutation({
    mutationFn: async ({path, params, fileName}: Download) =>
      saveFile(await fetchFile(path, params), fileName),
    onError: useFailureToast(),
    meta,
  });
}

export function usePrintPdf() {
  return useMutation({
    mutationFn: async (path: string) => printPdf(await fetchFile(path)),
    onError: useFailureToast(),
    meta,
  });
}

/** An `<img>` cannot send the session's token, so the photo is fetched first. */
export function usePhoto(photoUrl?: string | null): string | undefined {
  const {data: photo} = useQuery({
    queryKey: ['photo', photoUrl],
    queryFn: photoUrl ? () => fetchFile(photoUrl) : skipToken,
    staleTime: 'static',
  });
  const [shown, setShown] = useState<{photo: Blob; source: string}>();
  useEffect(() => {
    if (!photo) {
      return undefined;
    }
    const source = URL.createObjectURL(photo);
    setShown({photo, source});
    return () => {
      setShown(undefined);
      URL.revokeObjectURL(source);
    };
  }, [photo]);
  return shown?.photo === photo ? shown?.source : undefined;
}
