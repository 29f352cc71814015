import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/common/DetailRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';

export const AudienceSummary = ({ campaign }) => {
  const { t } = useTranslation();
  const { segment } = campaign;
  const labelsByFilter = {
    statuses: segment.statuses?.map((status) => t(`prospectStatuses.${status}`)),
    model_ids: campaign.models.map(({ name }) => name),
    last_contact: segment.last_contact && [t(`campaigns.lastContact.${segment.last_contact}`)],
    region_ids: campaign.regions.map(({ name }) => name),
  };
  const consentLabels = union([campaign.channel], segment.consent_channels).map((channel) =>
    t(`channels.${channel}`),
  );

  return (
    <Section title={t('campaigns.steps.audience')}>
      <RowGroup>
        <DetailRow label={t('campaigns.prospectsOf')} value={campaign.org_name} />
        {Object.entries(labelsByFilter)
          .filter(([, labels]) => labels?.length > 0)
          .map(([name, labels]) => (
            <DetailRow
              key={name}
              label={t(`campaigns.filters.${name}`)}
              value={labels.join(', ')}
            />
          ))}
        <DetailRow label={t('campaigns.agreesTo')} value={consentLabels.join(', ')} />
      </RowGroup>
    </Section>
  );
};
