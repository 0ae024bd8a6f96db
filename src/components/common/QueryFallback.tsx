import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { useColorTokens } from '../../hooks/useColorTokens';
import type { QueryState } from '../../hooks/useRepositoryQuery';
import { FailurePlaceholder } from './FailurePlaceholder';

/** Most queries end sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 300;

/** What a screen shows while `query.data` is undefined: a spinner, or the error with a retry. */
export function QueryFallback({ query }: { query: Omit<QueryState<unknown>, 'data'> }) {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (query.hasFailed) {
    return <FailurePlaceholder failure="loadFailed" onRetry={query.retry} />;
  }
  return (
    isSlow && (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    )
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACING_SCALE.xxxl } });
