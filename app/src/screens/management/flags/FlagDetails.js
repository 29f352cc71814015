import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { usePermission } from '../../../contexts/AuthContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { getFlagTargetName } from './flagAppearance';

export const FlagDetails = ({ flag }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReadReports = usePermission('readReports');
  const { formatWeekdayDate } = useFormatters();
  const reportParams = { orgId: flag.dealer_id, userId: flag.target_user_id ?? undefined };

  return (
    <TwoColumns
      start={
        <Section title={t('flags.note')}>
          <Card>
            <AppText variant="input" selectable>
              {flag.note}
            </AppText>
          </Card>
          {canReadReports && (
            <RowGroup>
              <ListRow
                title={t('flags.seeFigures')}
                subtitle={t('reports.process.title')}
                leading={<IconTile icon={Gauge} tone="teal" />}
                hasChevron
                onPress={() => navigation.push('ProcessQuality', reportParams)}
              />
            </RowGroup>
          )}
        </Section>
      }
      end={
        <Section title={t('flags.details')}>
          <RowGroup>
            {flag.target_user_id && (
              <DetailRow label={t('flags.person')} value={getFlagTargetName(flag)} />
            )}
            <DetailRow label={t('flags.dealer')} value={flag.dealer_name} />
            <DetailRow
              label={t('flags.raisedBy')}
              value={flag.created_by_name || flag.source_org_name}
            />
            <DetailRow label={t('flags.raisedOn')} value={formatWeekdayDate(flag.created_at)} />
            {flag.done_at && (
              <DetailRow
                label={t('flags.states.done')}
                value={joinDetails(formatWeekdayDate(flag.done_at), flag.done_by_name)}
                valueColour="success"
              />
            )}
          </RowGroup>
        </Section>
      }
    />
  );
};
