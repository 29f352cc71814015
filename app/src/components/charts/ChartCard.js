import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../layout/Column';

/** A titled card for one chart. With `isEmpty`, it shows `emptyMessage` instead of its children. */
export const ChartCard = ({ title, caption, isEmpty = false, emptyMessage, children }) => (
  <Card style={styles.card}>
    <Column gap="sm">
      <View>
        <AppText role="heading" variant="row">
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" colour="secondary">
            {caption}
          </AppText>
        )}
      </View>
      {isEmpty ? <AppText colour="secondary">{emptyMessage}</AppText> : children}
    </Column>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
