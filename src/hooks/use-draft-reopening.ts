import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useRuntime } from './use-runtime';

/** At launch, reopens the form or the find on which the app was killed with work unfinished. */
export function useDraftReopening(): void {
  const { draft$, photoBatch$ } = useRuntime().stores.find;
  const [launchPathname] = useState(usePathname());

  useEffect(() => {
    // Any other path comes from a file or a link. The draft is then offered with the next form.
    if (launchPathname !== '/') return;
    const draft = draft$.peek();
    const photoBatch = photoBatch$.peek();
    if (draft) router.push(`/find/${draft.findId}/edit`);
    else if (photoBatch) router.push(`/find/${photoBatch.findId}`);
  }, [draft$, photoBatch$, launchPathname]);
}
