import {useEffect, useId} from 'react';

/** A dialog covers every link, so only the browser's Back can take it away. */
type Place = 'page' | 'dialog';

/** The forms on screen that hold unsaved text. The router allows one guard for all. */
export const unsavedForms = new Map<string, Place>();

export function useUnsaved(isUnsaved: boolean, place: Place): void {
  const id = useId();
  useEffect(() => {
    if (isUnsaved) {
      unsavedForms.set(id, place);
    }
    return () => {
      unsavedForms.delete(id);
    };
  }, [id, isUnsaved, place]);
}
