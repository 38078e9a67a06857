import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FindFormScreen } from '@/components/find/find-form-screen';

/** Edits a saved find, or continues the draft of a new one. */
export default function EditFindRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FindFormScreen key={id} request={{ findId: id }} />;
}
