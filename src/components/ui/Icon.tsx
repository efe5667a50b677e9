import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { iconSize, makeStyles, radius, size, tones, useTheme, type ColorName, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof iconSize;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, color = 'text', size = 'medium' }: Props): ReactElement {
  return <Ionicons name={name} size={iconSize[size]} color={useTheme().colors[color]} aria-hidden />;
}

export function IconSquare({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[useStyles().square, { backgroundColor: colors[tones[tone].tint] }]}>
      <Icon name={name} color={tones[tone].text} />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  square: {
    width: size.iconSquare,
    height: size.iconSquare,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
