import { useRef, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { Stack } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { useGpsOnShow } from '@/hooks/useGpsOnShow';
import { succeeds } from '@/lib/succeeds';
import { submitDraft } from '@/services/sync/drafting/submitDraft';
import { pushChannel } from '@/services/sync/push/pushChannel';
import { useDraft } from '@/stores/draft';
import { useTheme } from '@/theme';
import { DetailsCard } from './DetailsCard';
import { DiscardDraft } from './DiscardDraft';
import { EmergencyOffer } from './EmergencyOffer';
import { OldDraftQuestion } from './OldDraftQuestion';
import { PhotosCard } from './PhotosCard';
import { PlaceCard } from './PlaceCard';
import { SubmitBar } from './SubmitBar';
import { TypeTiles } from './TypeTiles';
import { selectFaults } from './useFault';

interface Props {
  onSaved: (reportKey: string) => void;
  onDiscarded: () => void;
}

export function ReportForm({ onSaved, onDiscarded }: Props): ReactElement {
  // Pinned, Submit is always the second tap. Large text needs the room more.
  const isPinned = !useTheme().isLargeText;
  const isSubmitting = useDraft((state) => state.isSubmitting);
  const page = useRef<ScrollView>(null);
  const placeTop = useRef(0);
  useGpsOnShow({ asks: true });

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    const key = await submitDraft();
    if (key) {
      onSaved(key);
      void succeeds(pushChannel.register());
      return;
    }
    const [fault] = selectFaults(useDraft.getState());
    if (fault === 'type' || fault === 'place')
      page.current?.scrollTo({ y: fault === 'type' ? 0 : placeTop.current });
    else if (fault) page.current?.scrollToEnd();
  }

  const submitBar = <SubmitBar isPinned={isPinned} onSubmit={submit} />;
  return (
    <Stack fills>
      <Page ref={page} style={isSubmitting && { pointerEvents: 'none' }}>
        <Stack gap="lg" onLayout={({ nativeEvent }) => (placeTop.current = nativeEvent.layout.height)}>
          <OldDraftQuestion />
          <TypeTiles />
          <EmergencyOffer />
        </Stack>
        <PlaceCard />
        <PhotosCard />
        <DetailsCard />
        {!isPinned && submitBar}
        <DiscardDraft onDiscarded={onDiscarded} />
      </Page>
      {isPinned && submitBar}
    </Stack>
  );
}
