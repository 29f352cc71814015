import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconLabel } from '../../../components/common/IconLabel';
import { IconTile } from '../../../components/common/IconTile';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { FLAG_APPEARANCE, getFlagAreaName, getFlagTargetName } from './flagAppearance';

export const FlagCard = ({ flag }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormatters();
  const appearance = FLAG_APPEARANCE[flag.state];
  const dateText = t(`flags.dates.${flag.state}`, {
    day: formatRelativeDay(flag.done_at ?? flag.created_at),
  });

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
          <IconLabel
            icon={Calendar}
            label={joinDetails(dateText, flag.target_user_id && flag.dealer_name)}
          />
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
