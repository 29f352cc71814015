import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { getVehicleTitle } from '../fleetTitles';
import { FleetVehicleImage } from '../FleetVehicleImage';
import { useFleetFormatters } from '../useFleetFormatters';

/** The car that is leaving or coming back, and when it is booked. */
export const BookingSummary = ({ booking }) => {
  const { formatPeriod } = useFleetFormatters();

  return (
    <RowGroup>
      <ListRow
        title={getVehicleTitle(booking.vehicle)}
        subtitle={formatPeriod(booking)}
        leading={<FleetVehicleImage vehicle={booking.vehicle} />}
      />
    </RowGroup>
  );
};
