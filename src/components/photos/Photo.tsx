import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { orElse } from '@/lib/async';
import { photoUri } from '@/services/device/photoFiles';
import { makeStyles, space } from '@/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A photo that is on this phone, on the backend, or both. */
export interface PhotoSource {
  name?: string;
  url?: string;
}

interface Props extends PhotoSource {
  label: string;
  isFullSize?: boolean;
  /** When the backend last answered. A new time gives a photo that failed another try. */
  checkedAt?: number;
}

/** Null once it is known that the phone has no copy. */
function useLocalUri(name: string | undefined, isFullSize: boolean): string | null | undefined {
  const [uri, setUri] = useState<string | null | undefined>(name === undefined ? null : undefined);
  useEffect(() => {
    if (name === undefined) return;
    const [first, second] = isFullSize ? (['full', 'small'] as const) : (['small', 'full'] as const);
    const find = async (): Promise<string | undefined> =>
      (await photoUri(name, first)) ?? photoUri(name, second);
    void orElse(find(), null).then((found) => setUri(found ?? null));
  }, [name, isFullSize]);
  return uri;
}

/** Fills its parent, and is keyed by it. The phone's copy comes first; full size, the backend's is laid over it. */
export function Photo({ name, url, label, isFullSize = false, checkedAt }: Props): ReactElement {
  const { t } = useFormat();
  const styles = useStyles();
  const localUri = useLocalUri(name, isFullSize);
  const [failedAt, setFailedAt] = useState<Record<string, Props['checkedAt']>>({});
  const hasFailed = (uri: string): boolean => uri in failedAt && failedAt[uri] === checkedAt;

  const usable =
    localUri === undefined ? [] : [localUri, url].filter((uri): uri is string => !!uri && !hasFailed(uri));
  const layers = isFullSize ? usable : usable.slice(0, 1);
  return (
    <View style={styles.frame}>
      {localUri !== undefined && layers.length === 0 && (
        <>
          <Icon name="image-outline" color="secondary" size="large" />
          <Text variant="caption" color="secondary" isCentred maxScale={1.2}>
            {t('common.photoUnavailable')}
          </Text>
        </>
      )}
      {layers.map((uri) => (
        <Image
          key={uri}
          source={uri}
          accessibilityLabel={uri === layers.at(-1) ? label : ''}
          contentFit={isFullSize ? 'contain' : 'cover'}
          cachePolicy={uri === url ? 'memory' : 'none'}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedAt((others) => ({ ...others, [uri]: checkedAt }))}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flex: 1,
    padding: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.field,
  },
}));
