import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useRuntime } from './use-runtime';

/**
 * When the app launches on home, reopens the open transect's map, and above it the form or the find
 * with unfinished work. A launch from a file or a link shows only what the user asked to see.
 *
 * Call it in the tabs' layout. Android reads the launch URL asynchronously, so the first pathname
 * there is always "/", and only the tabs' focus shows that another screen is above them.
 */
export function useLaunchReopening(): void {
  const { recording, find } = useRuntime().stores;
  const isFocused = useIsFocused();
  const pathname = usePathname();
  const [isHomeLaunch] = useState(isFocused && pathname === '/');

  useEffect(() => {
    if (!isHomeLaunch) return;
    if (recording.openTransect$.peek()) router.push('/map');
    const draft = find.draft$.peek();
    const photoBatch = find.photoBatch$.peek();
    if (draft) router.push(`/find/${draft.findId}/edit`);
    else if (photoBatch) router.push(`/find/${photoBatch.findId}`);
  }, [isHomeLaunch, recording, find]);
}
