import sortBy from 'lodash/sortBy';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { ListRow } from '../../../components/common/ListRow';
import { RowSection } from '../../../components/layout/RowSection';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';

export const SalesCampaignsSection = ({ catalogue: { models, sales_campaigns: campaigns } }) => {
  const { t } = useTranslation();
  const { formatPercent, formatShortDate } = useFormatters();
  const getModelName = (modelId) =>
    modelId ? models.find(({ id }) => id === modelId)?.name : t('referenceData.allModels');

  return (
    <RowSection
      title={t('referenceData.salesCampaigns')}
      emptyState={{ icon: BadgePercent, message: t('referenceData.noSalesCampaigns') }}
    >
      {sortBy(campaigns, 'starts').map((campaign) => (
        <ListRow
          key={campaign.id}
          title={campaign.name}
          subtitle={joinDetails(
            getModelName(campaign.model_id),
            `${formatShortDate(campaign.starts)} – ${formatShortDate(campaign.ends)}`,
          )}
          trailing={
            <Badge
              tone="success"
              label={t('referenceData.discount', {
                percentage: formatPercent(campaign.discount_pct),
              })}
            />
          }
        />
      ))}
    </RowSection>
  );
};
