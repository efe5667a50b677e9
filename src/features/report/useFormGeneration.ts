import { useEffect, useState } from 'react';
import { useDraft } from '@/stores/draft';

/**
 * Grows when the draft is discarded, erased, replaced or started again. As the form's key, it drops what
 * the form holds apart from the draft, such as a typed km marker.
 */
export function useFormGeneration(): number {
  const [generation, setGeneration] = useState(0);
  useEffect(
    () =>
      useDraft.subscribe(({ draft, isSubmitting }, { draft: before }) => {
        // After Submit the confirmation takes the form's place anyway.
        if (before && before.startedAt !== draft?.startedAt && !isSubmitting)
          setGeneration((last) => last + 1);
      }),
    [],
  );
  return generation;
}
