import { getLocalDate } from '@showlane/domain/common/dates';
import { getStripRange } from '@showlane/domain/fleet/dayStrip';
import { getOccupiedPeriod } from '@showlane/domain/fleet/fleetStatus';
import { VEHICLE_KINDS } from '@showlane/domain/fleet/vehicleSchemas';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useTabList } from '../../contexts/TabListContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useVehicleList } from '../../hooks/useVehicles';
import { listPageItems } from '../../services/api/paging';
import { translateOptions } from '../../utils/translateOptions';
import { DayStepper } from './list/DayStepper';
import { FleetActions } from './list/FleetActions';
import { VehicleCard } from './list/VehicleCard';
import { NoVehiclesState } from './NoVehiclesState';

// A null date follows the clock past midnight.
const DEFAULT_FILTERS = { kind: 'test_drive', date: null };

export const FleetListScreen = () => {
  const { t } = useTranslation();
  const { timeZone } = useFormatters();
  const { filters, updateFilters, openDetail, selectedRoute } = useTabList(DEFAULT_FILTERS);
  const now = useCurrentTime();
  const { kind } = filters;
  const currentDate = getLocalDate(now, timeZone);
  const date = filters.date ?? currentDate;
  const isToday = date === currentDate;
  const query = useVehicleList({ kind, from: date });

  // One range for all cards keeps their hours aligned.
  const bookings = listPageItems(query.data)?.flatMap((vehicle) => vehicle.bookings) ?? [];
  const periods = bookings.map((booking) => getOccupiedPeriod(booking, now));
  const range = getStripRange({ date, timeZone, periods });

  const handleDateChange = (newDate) =>
    updateFilters({ date: newDate === currentDate ? null : newDate });

  const hero = (
    <>
      <SegmentedControl
        options={translateOptions(VEHICLE_KINDS, 'fleet.kinds')}
        value={kind}
        onChange={(value) => updateFilters({ kind: value })}
      />
      {!isToday && <DayStepper date={date} currentDate={currentDate} onChange={handleDateChange} />}
    </>
  );

  const renderVehicle = (vehicle) => (
    <VehicleCard
      vehicle={vehicle}
      range={range}
      now={now}
      isToday={isToday}
      isSelected={selectedRoute?.params?.vehicleId === vehicle.id}
      onPress={() => openDetail('VehicleDetail', { vehicleId: vehicle.id, date })}
    />
  );

  return (
    <Screen
      title={t('fleet.title')}
      dismiss="none"
      actions={<FleetActions kind={kind} date={date} onDateChange={handleDateChange} />}
      hero={hero}
    >
      <PagedList
        key={kind}
        query={query}
        renderItem={renderVehicle}
        skeleton={<CardListSkeleton leading="vehicle" />}
        emptyState={
          <NoVehiclesState kind={kind} onAddVehicle={() => openDetail('VehicleForm', { kind })} />
        }
      />
    </Screen>
  );
};
