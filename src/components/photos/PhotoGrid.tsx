import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, radius, size, useTheme } from '@/theme';
import { FullCover } from '../sheets/FullCover';
import { IconButton } from '../ui/Button';
import { Inline } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { Photo, type PhotoSource } from './Photo';

interface Props {
  photos: PhotoSource[];
  /** Shows one more tile, with a spinner. */
  isAdding?: boolean;
  onRemove?: (index: number) => void;
  checkedAt?: number;
  testID: string;
}

const keyOf = ({ name, url }: PhotoSource): string | undefined => name ?? url;

/** Thumbnails that open full screen. */
export function PhotoGrid({ photos, isAdding, onRemove, checkedAt, testID }: Props): ReactElement {
  const { t } = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const [openIndex, setOpenIndex] = useState<number>();
  const open = openIndex === undefined ? undefined : photos[openIndex];
  const labelOf = (index: number): string => t('common.photoOf', { number: index + 1, total: photos.length });

  return (
    <Inline wraps style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={keyOf(photo)}>
          <Touchable
            aria-label={labelOf(index)}
            onPress={() => setOpenIndex(index)}
            style={styles.tile}
            testID={testID}
          >
            <Photo {...photo} label={labelOf(index)} checkedAt={checkedAt} />
          </Touchable>
          {onRemove && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('report.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(index)}
              style={styles.remove}
            />
          )}
        </View>
      ))}
      {isAdding && (
        <View style={styles.tile}>
          <ActivityIndicator color={colors.accent} aria-label={t('report.photos.preparing')} />
        </View>
      )}
      {open && (
        <FullCover title={labelOf(openIndex!)} onClose={() => setOpenIndex(undefined)}>
          <Photo key={keyOf(open)} {...open} label={labelOf(openIndex!)} isFullSize />
        </FullCover>
      )}
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { alignItems: 'flex-start' },
  tile: {
    width: size.photo,
    height: size.photo,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  remove: { width: size.photo },
}));
