import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FindFormScreen } from '@/components/find/find-form-screen';

/** Without `transectId` the find is incidental. The other parameters prefill the form. */
export default function NewFindRoute(): ReactNode {
  const { transectId = null, ...prefill } = useLocalSearchParams<{ transectId?: string }>();
  return <FindFormScreen request={{ transectId, prefill }} />;
}
