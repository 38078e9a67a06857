import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportFlow } from '@/components/transfer/import-flow';

export default function ImportScreen(): ReactNode {
  const { uri } = useLocalSearchParams<{ uri?: string }>();
  // The key restarts the flow when another app opens a second file.
  return <ImportFlow key={uri} incomingUri={uri} />;
}
