import { createContext, use, type ReactNode, type Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { LARGE_FONT_SCALE, TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Text that is already large scales less, as it does in both systems' own apps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.2,
  title: 1.3,
  heading: 1.6,
  figureLarge: 1.4,
  figure: 1.6,
};

const IsFontScaleLimitedContext = createContext(false);

/** Stops the texts in `children` from growing beyond `LARGE_FONT_SCALE`. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  return <IsFontScaleLimitedContext value>{children}</IsFontScaleLimitedContext>;
}

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for captions and labels, and to `onSurface` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantMaxScale = MAX_FONT_SCALES[variant];
  const maxScale = use(IsFontScaleLimitedContext)
    ? Math.min(variantMaxScale ?? Infinity, LARGE_FONT_SCALE)
    : variantMaxScale;
  const isMuted = variant === 'caption' || variant === 'label';
  const colorName = color ?? (isMuted ? 'onSurfaceVariant' : 'onSurface');
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[TYPOGRAPHY[variant], { color: colors[colorName], textAlign: align }, style]}
      {...props}
    />
  );
}
