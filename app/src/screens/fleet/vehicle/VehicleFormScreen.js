import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../../components/forms/FormLoader';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useVehicle } from '../../../hooks/useVehicles';
import { VehicleForm } from './VehicleForm';

const CatalogueLoader = ({ title, ...formProps }) => (
  <FormLoader query={useCatalogue()} title={title}>
    {(catalogue) => <VehicleForm title={title} catalogue={catalogue} {...formProps} />}
  </FormLoader>
);

const VehicleLoader = ({ title, vehicleId }) => (
  <FormLoader query={useVehicle(vehicleId)} title={title}>
    {(vehicle) => <CatalogueLoader title={title} vehicle={vehicle} />}
  </FormLoader>
);

/** Edits the vehicle `vehicleId`, or adds one that starts with `kind`. */
export const VehicleFormScreen = ({ route }) => {
  const { vehicleId, kind } = route.params;
  const { t } = useTranslation();

  return vehicleId ? (
    <VehicleLoader title={t('fleet.vehicle.edit')} vehicleId={vehicleId} />
  ) : (
    <CatalogueLoader title={t('fleet.addVehicle')} kind={kind} />
  );
};
