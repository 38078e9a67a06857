import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import type { AppRuntime } from '@/runtime';

const routeContext = require.context('./app');

export function App({ runtime }: { runtime: AppRuntime }): ReactNode {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
