import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Row } from '../../components/layout/Row';
import { STATUS_TONES } from '../../constants/prospectAppearance';
import { joinDetails } from '../../utils/joinDetails';

export const ProspectSummary = ({ prospect, caption }) => {
  const { t } = useTranslation();
  return (
    <Row>
      <Avatar name={prospect.name} tone={STATUS_TONES[prospect.status]} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {prospect.name}
        </AppText>
        <AppText colour="secondary" numberOfLines={2}>
          {joinDetails(t(`prospectStatuses.${prospect.status}`), caption)}
        </AppText>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
});
