import type { ReactElement } from 'react';
import { ReferenceMissing } from '@/components/road/ReferenceMissing';
import { Page } from '@/components/ui/Page';
import { AmenityFinder } from '@/features/amenities/AmenityFinder';
import { useReference } from '@/stores/reference';

export function AmenitiesScreen(): ReactElement {
  const reference = useReference((state) => state.reference);
  if (reference) return <AmenityFinder reference={reference} />;
  return (
    <Page>
      <ReferenceMissing />
    </Page>
  );
}
