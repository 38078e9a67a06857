import { useValue } from '@legendapp/state/react';
import type { ComponentProps, ReactNode } from 'react';

import { SurveyMap } from '@/components/map/survey-map';
import { useRuntime } from '@/hooks/use-runtime';

type LiveMapProps = Omit<ComponentProps<typeof SurveyMap>, 'route' | 'position' | 'isInteractive'>;

/** Subscribes to the route and the fix here, so that a fix does not render the whole screen. */
export function LiveMap(props: LiveMapProps): ReactNode {
  const { liveRoute$, liveFix$ } = useRuntime().stores.recording;
  const route = useValue(() => liveRoute$.get().route);
  const position = useValue(liveFix$);
  return <SurveyMap {...props} isInteractive route={route} position={position} />;
}
