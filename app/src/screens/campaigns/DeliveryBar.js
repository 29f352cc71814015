import { ProportionBar } from './ProportionBar';

export const DeliveryBar = ({ campaign }) => (
  <ProportionBar
    totalCount={campaign.recipient_count}
    parts={[
      { count: campaign.sent_count, colour: campaign.state === 'sending' ? 'accent' : 'success' },
      { count: campaign.failed_count, colour: 'danger' },
      { count: campaign.skipped_count, colour: 'border' },
    ]}
  />
);
