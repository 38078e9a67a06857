import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { THEMES } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';
import { useSettings } from '@/hooks/use-settings';
import { ThemeContext } from '@/hooks/use-theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useRuntime().services;
  const { appearance } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];

  useEffect(() => {
    system.applyAppearance(appearance, theme.colors.background);
  }, [system, appearance, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
