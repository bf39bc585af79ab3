import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { showErrorToast } from '../components/common/toast';
import { readUserValue, removeUserValue, writeUserValue } from '../storage/user-storage';

/** Reads the draft saved under `draftKey`. `data` is null when there is none. Put a format version in the key. */
export function useStoredDraft<Values>(draftKey: string) {
  return useQuery({
    queryKey: ['draft', draftKey],
    queryFn: () => readUserValue<Values>(draftKey),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Saves a form's values on the device as they change. The draft survives a restart and is cleared at sign-out. */
export function useDraftAutosave(draftKey: string, { values, isDirty }: { values: object; isDirty: boolean }) {
  const [isSaved, setIsSaved] = useState(false);
  const hasWrittenRef = useRef(false);

  useEffect(() => {
    if (!isDirty && !hasWrittenRef.current) return;
    hasWrittenRef.current = true;
    writeUserValue(draftKey, values).then(() => setIsSaved(true), showErrorToast);
  }, [draftKey, values, isDirty]);

  function discardDraft(): Promise<void> {
    hasWrittenRef.current = false;
    setIsSaved(false);
    return removeUserValue(draftKey);
  }
  return { isSaved, discardDraft };
}
