import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { FLAG_APPEARANCE, getFlagAreaName, getFlagTargetName } from './flagAppearance';
import { FlagDateLabel } from './FlagDateLabel';

export const FlagCard = ({ flag }) => {
  const navigation = useNavigation();
  const appearance = FLAG_APPEARANCE[flag.state];

  return (
    <Card
      onPress={() => navigation.navigate('FlagDetail', { flagId: flag.id })}
      style={styles.card}
    >
      <Row align="flex-start">
        <IconTile {...appearance} />
        <Column gap="xs" flex={1}>
          <AppText variant="row" numberOfLines={2}>
            {getFlagTargetName(flag)}
          </AppText>
          <AppText variant="label" colour={appearance.tone}>
            {getFlagAreaName(flag.area)}
          </AppText>
          <AppText colour="secondary" numberOfLines={2}>
            {flag.note}
          </AppText>
          <FlagDateLabel flag={flag} />
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
