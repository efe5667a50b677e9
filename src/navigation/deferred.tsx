// The app's one lazy boundary. With two, Metro would move whatever they share into the first download.
import {
  Suspense,
  use,
  useDeferredValue,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { create } from 'zustand';
import { ScreenFailure } from '@/components/ScreenGuard';
import { Page } from '@/components/ui/Page';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFormat } from '@/hooks/useFormat';
import { succeeds } from '@/lib/async';

type Parts = typeof import('./deferredParts');
type View = Exclude<keyof Parts, 'startCore' | 'beginDrive' | 'loadIcons'>;
type Part<Name extends View> = ComponentType<ComponentProps<Parts[Name]> & object>;

let loading: Promise<Parts> | undefined;
let loaded: Parts | undefined;
const useAttempt = create<number>(() => 0);

/** They also wait for the core, so that no screen sees a store that is half loaded. */
export const loadParts = (): Promise<Parts> =>
  (loading ??= import('./deferredParts').then(async (parts) => {
    void succeeds(parts.loadIcons());
    await parts.startCore();
    return (loaded = parts);
  }));

/** In a browser the download can fail. */
function loadAgain(): void {
  if (loaded) return;
  loading = undefined;
  useAttempt.setState((attempt) => attempt + 1);
}

/** For what cannot wait, and has something plainer to use instead. */
export const partIfLoaded = <Name extends keyof Parts>(name: Name): Parts[Name] | undefined => loaded?.[name];

function Loaded({ name, props }: { name: View; props: object }): ReactElement {
  const Component = (loaded ?? use(loadParts()))[name] as ComponentType;
  return <Component {...props} />;
}

function Outline(): ReactElement {
  return (
    <Page>
      <Skeleton label={useFormat().t('common.loading')} />
    </Page>
  );
}

/** A screen that shows its outline until it has loaded. */
export const deferredScreen = (name: View): ComponentType =>
  function DeferredScreen() {
    return (
      <ErrorBoundary
        FallbackComponent={ScreenFailure}
        resetKeys={[useAttempt()]}
        onReset={({ reason }) => reason === 'imperative-api' && loadAgain()}
      >
        <Suspense fallback={<Outline />}>
          <Loaded name={name} props={{}} />
        </Suspense>
      </ErrorBoundary>
    );
  };

/** Something that joins the screen after its first paint. The first of these starts the download. */
export const deferredExtra = <Name extends View>(name: Name): Part<Name> =>
  function DeferredExtra(props) {
    const isPainted = useDeferredValue(true, false);
    return (
      <ErrorBoundary fallback={null} resetKeys={[useAttempt()]}>
        <Suspense>{isPainted && <Loaded name={name} props={props} />}</Suspense>
      </ErrorBoundary>
    );
  };
