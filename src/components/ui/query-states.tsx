import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useTheme } from '@/hooks/use-theme';

import { Button } from './button';
import { EmptyState } from './empty-state';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={colors.link} aria-label={t('common.loading')} />
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={TriangleAlert}
      iconColor="rose"
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      {onRetry && <Button label={t('common.actions.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

/** What a screen shows until its query has data: the failure with a retry, or a spinner. */
export function QueryFallback({
  query,
}: {
  query: { error: unknown; reload: () => void };
}): ReactNode {
  return query.error ? <ErrorState error={query.error} onRetry={query.reload} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
});
