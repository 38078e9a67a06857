import { useEffect, useRef, type ReactNode } from 'react';
import type { Text as NativeText } from 'react-native';

import { TRANSITION_DURATION_MS } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';

import { Text, type TextProps } from './text';

/**
 * The title of a sheet or a dialog. It takes the screen reader's focus after the entry transition,
 * because the system moves the focus only into a native modal.
 */
export function OverlayTitle(props: TextProps): ReactNode {
  const { system } = useRuntime().services;
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) system.setScreenReaderFocus(titleRef.current);
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [system]);

  return <Text ref={titleRef} role="heading" variant="heading" {...props} />;
}
