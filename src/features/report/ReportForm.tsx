import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { Stack } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { needsAnswer } from '@/domain/report/draft';
import { useGpsOnShow } from '@/hooks/useGpsOnShow';
import { succeeds } from '@/lib/async';
import { submitDraft } from '@/core/drafting/submitDraft';
import { pushChannel } from '@/core/following/pushChannel';
import { useDraft } from '@/stores/draft';
import { currentHere } from '@/stores/position';
import { useTheme } from '@/theme';
import { DetailsCard } from './DetailsCard';
import { DiscardDraft } from './DiscardDraft';
import { EmergencyOffer } from './EmergencyOffer';
import { LeftDraftQuestion } from './LeftDraftQuestion';
import { PhotosCard } from './PhotosCard';
import { PlaceCard } from './PlaceCard';
import { SubmitBar } from './SubmitBar';
import { TypeTiles } from './TypeTiles';
import { selectFaults, useMarkerFault } from './useFault';

/** Takes its children ready made, so that Submit does not redraw the whole form. */
function LockedWhileSubmitting({ children }: { children: ReactNode }): ReactElement {
  const isSubmitting = useDraft((state) => state.isSubmitting);
  return (
    <Stack fills style={isSubmitting && { pointerEvents: 'none' }}>
      {children}
    </Stack>
  );
}

export function ReportForm({ onSaved }: { onSaved: (reportKey: string) => void }): ReactElement {
  // Pinned, Submit is always the second tap. Large text needs the room more.
  const isPinned = !useTheme().isLargeText;
  const page = useRef<ScrollView>(null);
  const placeTop = useRef(0);
  useGpsOnShow({ asks: true });

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    // The report would go with the very place that the user was correcting.
    if (useMarkerFault.getState()) return page.current?.scrollTo({ y: placeTop.current });
    if (await submitDraft(onSaved)) return void succeeds(pushChannel.register());
    const state = useDraft.getState();
    if (state.problem?.reason !== 'faults') return;
    const isLeft = state.draft && needsAnswer(state.draft, Date.now(), currentHere()?.point);
    const [fault] = selectFaults(state);
    if (isLeft || fault === 'type') page.current?.scrollTo({ y: 0 });
    else if (fault === 'place') page.current?.scrollTo({ y: placeTop.current });
    else page.current?.scrollToEnd();
  }

  const submitBar = <SubmitBar isPinned={isPinned} onSubmit={submit} />;
  return (
    <Stack fills>
      <LockedWhileSubmitting>
        <Page ref={page}>
          <Stack gap="lg" onLayout={({ nativeEvent }) => (placeTop.current = nativeEvent.layout.height)}>
            <LeftDraftQuestion />
            <TypeTiles />
            <EmergencyOffer />
          </Stack>
          <PlaceCard />
          <PhotosCard />
          <DetailsCard />
          {!isPinned && submitBar}
          <DiscardDraft />
        </Page>
      </LockedWhileSubmitting>
      {isPinned && submitBar}
    </Stack>
  );
}
