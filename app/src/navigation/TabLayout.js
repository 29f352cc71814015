import { CommonActions } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LIST_PANE_WIDTH } from '../constants/layout';
import { SPACING } from '../constants/theme';
import { TabListContext } from '../contexts/TabListContext';
import { Pane } from './Pane';
import { ROUTE_BY_NAME } from './routes/allRoutes';

/** Wraps a tab's stack in the same elements at every width, so that resizing remounts no form. */
export const TabLayout = ({ listPane, state, navigation, children }) => {
  const { width } = useWindowDimensions();
  const [changedFilters, setChangedFilters] = useState({});
  const selectedRoute = listPane ? state.routes[1] : undefined;

  const updateFilters = useCallback(
    (changes) => setChangedFilters((filters) => ({ ...filters, ...changes })),
    [],
  );

  const openDetail = useCallback(
    (name, params) => {
      if (ROUTE_BY_NAME[name].isFullWindow) {
        navigation.navigate(name, params);
        return;
      }
      // A reset gives the detail a new route key, so one record's typed text never reaches another.
      navigation.dispatch(({ routes }) =>
        CommonActions.reset({ index: 1, routes: [routes[0], { name, params }] }),
      );
    },
    [navigation],
  );

  const tabList = useMemo(
    () => ({ changedFilters, updateFilters, openDetail, selectedRoute }),
    [changedFilters, updateFilters, openDetail, selectedRoute],
  );

  return (
    <TabListContext value={tabList}>
      <View style={styles.panes}>
        {listPane && (
          <View style={styles.listPane}>
            <Pane reservedWidth={width - LIST_PANE_WIDTH} isAtRightEdge={false}>
              {listPane}
            </Pane>
          </View>
        )}
        <View style={styles.stackPane}>{children}</View>
      </View>
    </TabListContext>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  listPane: { width: LIST_PANE_WIDTH },
  stackPane: { flex: 1, overflow: 'hidden' },
});
