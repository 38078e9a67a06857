import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExportSheet } from '@/components/transfer/export-sheet';
import { useExport } from '@/hooks/use-export';

export default function ExportRoute(): ReactNode {
  const { transectId } = useLocalSearchParams<{ transectId?: string }>();
  return <ExportSheet flow={useExport(transectId)} />;
}
