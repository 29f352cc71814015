import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { usePermission } from '../../../contexts/AuthContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { getFlagTargetName } from './flagAppearance';
import { FlagFiguresSection } from './FlagFiguresSection';

export const FlagDetails = ({ flag }) => {
  const { t } = useTranslation();
  const canReadReports = usePermission('readReports');
  const { formatWeekdayDate } = useFormatters();

  return (
    <TwoColumns
      start={
        <>
          <Section title={t('flags.note')}>
            <Card>
              <AppText variant="input" selectable>
                {flag.note}
              </AppText>
            </Card>
          </Section>
          {canReadReports && <FlagFiguresSection flag={flag} />}
        </>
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
