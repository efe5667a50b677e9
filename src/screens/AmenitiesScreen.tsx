import type { ReactElement } from 'react';
import { RestWhileHidden } from '@/components/RestWhileHidden';
import { ReferenceMissing } from '@/components/road/ReferenceMissing';
import { Page } from '@/components/ui/Page';
import { AmenityFinder } from '@/features/amenities/AmenityFinder';
import { useReference } from '@/stores/reference';

export function AmenitiesScreen(): ReactElement {
  const reference = useReference((state) => state.reference);
  if (reference) {
    return (
      <RestWhileHidden>
        <AmenityFinder reference={reference} />
      </RestWhileHidden>
    );
  }
  return (
    <Page>
      <ReferenceMissing />
    </Page>
  );
}
