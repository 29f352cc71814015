import chunk from 'lodash/chunk';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useColours } from '../../contexts/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { listPageItems } from '../../services/api/paging';
import { LinkButton } from '../common/LinkButton';
import { QueryFallback } from '../feedback/QueryFallback';
import { Grid } from './Grid';

// The visible rows, and one screenful on each side.
const MOUNTED_SCREEN_COUNT = 3;
// Enough for a phone's first frame. FlatList then fills the window, and never unmounts these.
const INITIAL_CARD_COUNT = 6;

// Not `gap`: when a scroll offset falls between two cells, FlatList mounts every row above it.
const RowSeparator = () => <View style={styles.separator} />;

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
  const cellsPerRow = columnCount ?? (isWide ? 2 : 1);
  const refreshControl = useRefreshControl(query.refetch);

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };

  const renderRow = ({ item: rowItems }) => (
    <Grid columnCount={cellsPerRow}>
      {rowItems.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
    </Grid>
  );

  return (
    <FlatList
      // Rows are built here because changing numColumns would remount the list on rotation.
      data={chunk(items, cellsPerRow)}
      keyExtractor={([firstItem]) => firstItem.id}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header || null}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      ListFooterComponentStyle={styles.footer}
      onEndReached={handleEndReached}
      initialNumToRender={Math.ceil(INITIAL_CARD_COUNT / cellsPerRow)}
      windowSize={MOUNTED_SCREEN_COUNT}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xs + insets.bottom }]}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  separator: { height: SPACING.md },
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
  spinner: { padding: SPACING.lg },
});
