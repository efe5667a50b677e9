import type { ReactElement } from 'react';
import { RestWhileHidden } from '@/components/RestWhileHidden';
import { ReferenceMissing } from '@/components/road/ReferenceMissing';
import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';
import { AmenityFinder } from '@/features/amenities/AmenityFinder';
import { useAmenities } from '@/hooks/useAmenities';
import { useFormat } from '@/hooks/useFormat';
import { useReference } from '@/stores/reference';

export function AmenitiesScreen(): ReactElement {
  const { t } = useFormat();
  const road = useReference((state) => state.reference);
  const amenities = useAmenities();
  if (road && amenities && amenities !== 'lost') {
    return (
      <RestWhileHidden>
        <AmenityFinder reference={road} listed={amenities.rows} />
      </RestWhileHidden>
    );
  }
  return <Page>{road && !amenities ? <Skeleton label={t('common.loading')} /> : <ReferenceMissing />}</Page>;
}
