import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { listPageItems } from '../../services/api/paging';
import { LinkButton } from '../common/LinkButton';
import { QueryFallback } from '../feedback/QueryFallback';

const CELL_PADDING = SPACING.md / 2;

// By default FlashList holds its position, which would hide a record added at the top.
const SCROLL_ANCHORING = { disabled: true };

const NextPageStatus = ({ query }) => {
  const { t } = useTranslation();
  const { secondary } = useColours();
  if (query.isFetchingNextPage)
    return <ActivityIndicator color={secondary} style={styles.spinner} />;
  if (!query.isFetchNextPageError) return null;
  return <LinkButton label={t('common.loadMoreFailed')} onPress={() => query.fetchNextPage()} />;
};

/**
 * A virtualised list of cards for an infinite `query`, with its loading, error and empty states,
 * pull to refresh and paging. It has two columns in a wide pane unless `columnCount` is given.
 * `items` replaces the items of the query's pages, and lets `query` be a plain query.
 */
export const PagedList = ({
  query,
  items = listPageItems(query.data),
  renderItem,
  header,
  emptyState,
  skeleton,
  columnCount,
}) => {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const refreshControl = useRefreshControl(query.refetch);

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      numColumns={columnCount ?? (isWide ? 2 : 1)}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListEmptyComponent={
        <View style={styles.cell}>
          {items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={handleEndReached}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg - CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  spinner: { padding: SPACING.lg },
});
