import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { getVehicleTitle } from '../fleetTitles';
import { useFleetFormatters } from '../useFleetFormatters';
import { VehicleThumbnail } from '../VehicleThumbnail';

/** The car that is leaving or coming back, and when it is booked. */
export const BookingSummary = ({ booking }) => {
  const { formatPeriod } = useFleetFormatters();

  return (
    <RowGroup>
      <ListRow
        title={getVehicleTitle(booking.vehicle)}
        subtitle={formatPeriod(booking)}
        leading={<VehicleThumbnail vehicle={booking.vehicle} />}
      />
    </RowGroup>
  );
};
