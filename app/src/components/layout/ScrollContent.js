import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { ScreenContent } from './ScreenContent';

/** The scrolling body of a Screen, with pull to refresh. Other props go to ScreenContent. */
export const ScrollContent = ({ onRefresh, ...contentProps }) => (
  <ScrollView
    refreshControl={useRefreshControl(onRefresh)}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  >
    <ScreenContent {...contentProps} />
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
