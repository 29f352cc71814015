import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/forms/FormLoader';
import { useCampaign, useCampaignOptions } from '../../hooks/useCampaigns';
import { CampaignForm } from './CampaignForm';

const CampaignFormLoader = ({ title, draft }) => (
  <FormLoader query={useCampaignOptions()} title={title}>
    {(options) => <CampaignForm title={title} draft={draft} options={options} />}
  </FormLoader>
);

const DraftLoader = ({ title, campaignId }) => (
  <FormLoader query={useCampaign(campaignId)} title={title}>
    {(draft) => <CampaignFormLoader title={title} draft={draft} />}
  </FormLoader>
);

export const CampaignFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const campaignId = route.params?.campaignId;
  return campaignId ? (
    <DraftLoader title={t('campaigns.edit')} campaignId={campaignId} />
  ) : (
    <CampaignFormLoader title={t('campaigns.new')} />
  );
};
