import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ApiError, getErrorMessage } from '../../api/api-error';
import { useStrings } from '../../i18n/useStrings';
import type { QueryState } from '../../services/api-hooks';
import { createStyles } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Column, Row } from './Layout';

const SKELETON_LINE_WIDTHS = ['70%', '55%', '62%'] as const;

export function Skeleton() {
  const t = useStrings('common');
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label={t('loading')} aria-busy>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <Card key={width}>
          <Row>
            <View style={[styles.shape, styles.circle]} />
            <Column grow gap="sm">
              <View style={[styles.shape, { width }]} />
              <View style={[styles.shape, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useStrings('common');
  const isOffline = error instanceof ApiError && error.isUnreachable;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(isOffline ? 'errors.offlineTitle' : 'errors.loadTitle')}
      text={getErrorMessage(error)}
      action={{ label: t('tryAgain'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

/** A query's skeleton, or its error with Try again. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }) {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

/** Renders `children` with the query's data once it has loaded. */
export function QueryView<Data>({ query, children }: { query: QueryState<Data>; children: (data: Data) => ReactNode }) {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}

const useStyles = createStyles((colors) => ({
  shape: { height: 12, borderRadius: RADII.round, backgroundColor: colors.line },
  circle: { width: 42, height: 42 },
  shortLine: { width: '35%' },
}));
