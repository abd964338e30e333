import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { List } from '../../../components/layout/List';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useShowFailure } from '../../../hooks/useShowFailure';
import { RADII, SCREEN_MARGIN, SPACING, type IconName } from '../../../theme';
import { EditorOfflineBanner } from '../EditorOfflineBanner';

const SKELETON_CARD_HEIGHT = 160;

interface QueueProps<Item> {
  query: {
    data?: Item[];
    error?: unknown;
    isFetching: boolean;
    refetch: () => { unwrap: () => Promise<unknown> };
  };
  emptyState: { icon: IconName; title: string; message: string };
  renderCard: (item: Item) => ReactElement;
}

/** A list of cards that wait for an editor's decision, with its loading, empty and failed states. */
export function Queue<Item extends { id: string }>({
  query,
  emptyState,
  renderCard,
}: QueueProps<Item>): ReactElement {
  const { t } = useTranslation();
  const showFailure = useShowFailure();
  const paddingBottom = useBottomInset();
  const refreshProps = usePullToRefresh(() => query.refetch().unwrap().catch(showFailure));

  if (!query.data) {
    if (query.error)
      return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={SKELETON_CARD_HEIGHT} radius={RADII.card} />
        <SkeletonBlock height={SKELETON_CARD_HEIGHT} radius={RADII.card} />
      </Skeleton>
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState {...emptyState}>
        <Button
          label={t('editor.checkAgain')}
          variant="tinted"
          isBusy={refreshProps.refreshing}
          onPress={refreshProps.onRefresh}
        />
      </EmptyState>
    );
  }
  return (
    <List
      data={query.data}
      keyExtractor={item => item.id}
      // The key stops a recycled cell from passing a card's pending request on to another item.
      renderItem={({ item }) => (
        <View key={item.id} style={styles.cell}>
          {renderCard(item)}
        </View>
      )}
      ListHeaderComponent={EditorOfflineBanner}
      contentContainerStyle={{ paddingBottom }}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  cell: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
