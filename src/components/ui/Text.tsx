import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { DEVANAGARI_LEADING, typeScale, useTheme, type ColorName, type Theme, type TypeRole } from '@/theme';
import { typefaceStyle } from '@/theme/typeface';
import { unbroken } from './unbroken';

interface Look {
  variant?: TypeRole;
  color?: ColorName;
  isMedium?: boolean;
  maxScale?: number;
}

export function textStyle({ colors, script }: Theme, look: Look): TextStyle {
  const role = typeScale[look.variant ?? 'body'];
  return {
    color: colors[look.color ?? 'text'],
    ...typefaceStyle({
      script,
      size: role.size,
      isMedium: look.isMedium ?? role.isMedium,
      leading: script === 'devanagari' ? DEVANAGARI_LEADING : role.leading,
      maxScale: look.maxScale ?? role.maxScale,
    }),
  };
}

interface Props extends TextProps, Look {
  isCentred?: boolean;
  /** Takes the spare width of a row, and wraps in it. */
  fills?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isMedium,
  maxScale,
  isCentred,
  fills,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const look = textStyle(useTheme(), { variant, color, isMedium, maxScale });
  if (isCentred) look.textAlign = 'center';
  if (fills) look.flex = 1;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale ?? typeScale[variant].maxScale}
      style={[look, style]}
      {...rest}
    >
      {/* What can be selected is copied exactly. */}
      {rest.selectable ? children : unbroken(children)}
    </NativeText>
  );
}
