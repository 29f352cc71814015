import orderBy from 'lodash/orderBy.js';

const getDiscount = (campaign) => Number(campaign.discount_pct);

/**
 * Returns the campaign with the largest discount for `modelId` on `date`, or undefined. A null
 * `model_id` covers every model, and `ends` is inclusive. A tie goes to the later `ends`, which
 * keeps a quote valid for longer.
 */
export function findBestCampaign(campaigns, modelId, date) {
  const applicableCampaigns = campaigns.filter(
    (campaign) =>
      [null, modelId].includes(campaign.model_id) &&
      campaign.starts <= date &&
      date <= campaign.ends &&
      getDiscount(campaign) > 0,
  );
  return orderBy(applicableCampaigns, [getDiscount, 'ends', 'id'], ['desc', 'desc', 'asc'])[0];
}
