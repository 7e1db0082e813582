import type { ColorName } from '@ride/core/design/colors';
import { useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { FontScaleContext, useColors } from './theme';
import { typography, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that a changing or aligned number does not shift. */
  isTabular?: boolean;
}

/** The variant's font at the rider's text size. Use it with `allowFontScaling={false}`. */
export function useFontStyle(variant: TextVariant): {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
} {
  const { fontFamily, fontSize, lineHeight, maxScale } = typography[variant];
  const scale = Math.min(useContext(FontScaleContext), maxScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...props }: TextProps) {
  const fontStyle = useFontStyle(variant);
  const colors = useColors();
  return (
    <NativeText
      allowFontScaling={false}
      style={[fontStyle, { color: colors[color], textAlign: align }, isTabular && TABULAR_STYLE, style]}
      {...props}
    />
  );
}
