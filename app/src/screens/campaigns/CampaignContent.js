import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { AudienceSummary } from './AudienceSummary';
import { FailedMessagesSection } from './FailedMessagesSection';
import { MessagePreview } from './MessagePreview';
import { useFormatCount } from './useFormatCount';

const AddressFileSection = ({ campaign }) => {
  const { t } = useTranslation();
  const formatCount = useFormatCount();
  return (
    <Section title={t('campaigns.addressFile')}>
      <Card>
        <Row align="flex-start">
          <IconTile icon={FileSpreadsheet} tone="success" />
          <Column gap="xs" flex={1}>
            {campaign.state !== 'draft' && (
              <AppText variant="row">
                {formatCount('campaigns.addressCount', campaign.recipient_count)}
              </AppText>
            )}
            <AppText colour="secondary">{t('campaigns.addressFileHint')}</AppText>
          </Column>
        </Row>
      </Card>
    </Section>
  );
};

export const CampaignContent = ({ campaign }) => {
  const { t } = useTranslation();
  const contentSection =
    campaign.channel === 'post' ? (
      <AddressFileSection campaign={campaign} />
    ) : (
      <Section title={t('campaigns.steps.message')}>
        <MessagePreview campaign={campaign} />
      </Section>
    );

  return (
    <>
      <FailedMessagesSection campaign={campaign} />
      <TwoColumns start={contentSection} end={<AudienceSummary campaign={campaign} />} />
    </>
  );
};
