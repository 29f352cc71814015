import { RowGroup } from '../../../components/common/RowGroup';
import { useWindowShape } from '../../../hooks/useWindowShape';
import { PricingRow } from '../PricingRow';
import { QuoteStage } from '../QuoteStage';
import { useValidityBadge } from '../useValidityBadge';

/** The car under review: a stage on a tablet, and a row where the fields need the room. */
export const ReviewedCar = ({ pricing }) => {
  const { isLarge } = useWindowShape();
  const { label } = useValidityBadge(pricing);
  if (isLarge) return <QuoteStage pricing={pricing} />;

  return (
    <RowGroup>
      <PricingRow pricing={pricing} detail={label} />
    </RowGroup>
  );
};
