import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import { RobotoSlab_800ExtraBold } from '@expo-google-fonts/roboto-slab/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, LoadingState } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { FONTS } from '@/constants/theme';
import { useAppStart } from '@/hooks/use-app-start';
import { useRuntime } from '@/hooks/use-runtime';

const FONT_ASSETS = {
  [FONTS.slabBold]: RobotoSlab_700Bold,
  [FONTS.slabExtraBold]: RobotoSlab_800ExtraBold,
  [FONTS.mono]: JetBrainsMono_700Bold,
};

/** Renders `children` once the fonts have loaded and the runtime has started. */
export function StartGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const start = useAppStart();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = start.status === 'starting' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) system.hideSplashScreen();
  }, [system, isLoading]);

  if (!isLoading && start.status === 'ready') return children;
  return (
    <Screen kind="bare">
      {start.status === 'failed' ? (
        <ErrorState title={t('common.startFailed')} error={start.error} onRetry={start.retry} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
