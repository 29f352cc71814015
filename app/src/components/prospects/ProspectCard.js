import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STATUS_TONES } from '../../constants/prospectAppearance';
import { SPACING } from '../../constants/theme';
import { useCurrentUser } from '../../contexts/AuthContext';
import { getCustomerName } from '../../utils/getCustomerName';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { NextStepLabel } from './NextStepLabel';
import { SyncMark } from './SyncMark';

export const ProspectCard = memo(function ProspectCard({ prospect, isSelected, onOpen }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const name = getCustomerName(prospect.name);
  const tone = STATUS_TONES[prospect.status];
  const summary = joinDetails(
    prospect.model_interest_name,
    t(`prospectSources.${prospect.source}`),
    prospect.owner_id !== user.id && prospect.owner_name,
  );

  return (
    <Card isSelected={isSelected} onPress={() => onOpen(prospect.id)} style={styles.card}>
      <Row align="flex-start">
        <Avatar name={name} tone={tone} />
        <Column gap="xs" flex={1}>
          <Row gap="sm" align="flex-start">
            <AppText variant="row" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <Badge label={t(`prospectStatuses.${prospect.status}`)} tone={tone} />
          </Row>
          <AppText colour="secondary" numberOfLines={1} style={styles.summary}>
            {summary}
          </AppText>
          {prospect.sync_state ? (
            <SyncMark syncState={prospect.sync_state} />
          ) : (
            <NextStepLabel prospect={prospect} />
          )}
          {prospect.is_possible_duplicate && (
            <IconLabel icon={Copy} colour="warning" label={t('prospects.possibleDuplicate')} />
          )}
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  name: { flex: 1 },
  summary: { marginTop: -SPACING.xs },
});
