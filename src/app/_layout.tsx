import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenHost } from '@/components/shell/screen-host';
import { useRecordingLifecycle } from '@/hooks/use-recording-lifecycle';
import { useTheme } from '@/hooks/use-theme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

/** Keeps the tabs under a screen that a link or a file opens. */
export const unstable_settings = { anchor: '(tabs)' };

const SHEET_ROUTE_NAMES = ['new-transect', 'export'];

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function RootLayout(): ReactNode {
  useRecordingLifecycle();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack
        screenLayout={({ children }) => <ScreenHost>{children}</ScreenHost>}
        screenOptions={({ route }) => ({
          headerShown: false,
          // From iOS 26, a swipe anywhere would go back, also one on a map or a photo.
          fullScreenGestureEnabled: false,
          ...(SHEET_ROUTE_NAMES.includes(route.name) && SHEET_OPTIONS),
        })}
      />
    </ThemeProvider>
  );
}
