import {weakMapMemoize} from '@reduxjs/toolkit';
import {useContext, type ReactElement} from 'react';
import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';
import {palette, typefaces, typeScale} from '../../constants/theme';
import {TextScaleLimit} from '../../hooks/useTextScale';
import {ownTextScale} from '../../platform/textScale';

type Size = keyof typeof typeScale;
type Weight = keyof typeof typefaces;

interface Props extends TextProps {
  size?: Size;
  weight?: Weight;
  color?: string;
  centered?: boolean;
}

export function lineHeightOf(size: Size): number {
  return Math.round(typeScale[size] * 1.45);
}

/** The type of a text input, which cannot be an `AppText`. */
export function inputType(
  size: Size = 'body',
  weight: Weight = 'regular',
): TextStyle {
  return {
    color: palette.ink,
    fontFamily: typefaces[weight],
    fontSize: typeScale[size] * ownTextScale,
  };
}

/** Made once for each look. A browser then gets classes, and has no styles to parse. */
const typeOf = weakMapMemoize(
  (
    size: Size,
    weight: Weight,
    color: string,
    centered: boolean,
    scale: number,
  ): TextStyle =>
    StyleSheet.create({
      type: {
        color,
        fontFamily: typefaces[weight],
        fontSize: typeScale[size] * scale,
        lineHeight: lineHeightOf(size) * scale,
        textAlign: centered ? 'center' : undefined,
      },
    }).type,
);

export function AppText({
  size = 'small',
  weight = 'regular',
  color = palette.ink,
  centered = false,
  style,
  ...rest
}: Props): ReactElement {
  const limit = useContext(TextScaleLimit);
  const scale = Math.min(ownTextScale, limit);
  const type = typeOf(size, weight, color, centered, scale);
  return <Text maxFontSizeMultiplier={limit} style={[type, style]} {...rest} />;
}
