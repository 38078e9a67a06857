import type { ReactNode } from 'react';

import { RecordingView } from '@/components/recording/recording-view';
import { useMapScreen } from '@/hooks/use-map-screen';

export default function MapRoute(): ReactNode {
  const { transectId, requestEnd } = useMapScreen();
  if (transectId === undefined) return null;
  return <RecordingView key={transectId} transectId={transectId} onEnd={requestEnd} />;
}
