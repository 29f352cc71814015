import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { getDisplayState, STATE_TONES } from './campaignAppearance';

export const CampaignStateBadge = ({ campaign }) => {
  const { t } = useTranslation();
  const state = getDisplayState(campaign);
  return <Badge label={t(`campaigns.states.${state}`)} tone={STATE_TONES[state]} />;
};
