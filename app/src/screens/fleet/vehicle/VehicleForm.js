import { useNavigation } from '@react-navigation/native';
import {
  createVehicleSchema,
  MAX_PLATE_LENGTH,
  VEHICLE_KINDS,
} from '@showlane/domain/fleet/vehicleSchemas';
import pick from 'lodash/pick';
import CarFront from 'lucide-react-native/icons/car-front';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MileageField } from '../../../components/forms/MileageField';
import { TextField } from '../../../components/forms/TextField';
import { useToast } from '../../../contexts/ToastContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useRecordId } from '../../../hooks/useRecordId';
import { useCreateVehicle, useUpdateVehicle } from '../../../hooks/useVehicles';
import { pickChangedValues } from '../../../utils/pickChangedValues';
import { translateOptions } from '../../../utils/translateOptions';
import { ModelAndColourFields } from './ModelAndColourFields';

const EMPTY_VALUES = {
  kind: 'test_drive',
  model_id: null,
  colour_hex: null,
  plate: '',
  mileage_km: '',
};

export const VehicleForm = ({ title, catalogue, vehicle, kind }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const id = useRecordId();
  const { mutateAsync: createVehicle } = useCreateVehicle();
  const { mutateAsync: updateVehicle } = useUpdateVehicle(vehicle?.id);
  const [defaultValues] = useState(
    vehicle ? pick(vehicle, Object.keys(EMPTY_VALUES)) : { ...EMPTY_VALUES, kind },
  );

  const form = useAppForm({
    schema: createVehicleSchema,
    defaultValues,
    onSubmit: (values) =>
      vehicle
        ? updateVehicle(pickChangedValues(values, defaultValues))
        : createVehicle({ ...values, id }),
    onSaved: () => {
      showToast(t('fleet.vehicle.saved'));
      if (vehicle) navigation.goBack();
      else navigation.replace('VehicleDetail', { vehicleId: id });
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title} submitLabel={t('fleet.vehicle.save')}>
      <ChoiceField
        control={control}
        name="kind"
        label={t('fleet.vehicle.kind')}
        options={translateOptions(VEHICLE_KINDS, 'fleet.kinds')}
      />
      <ModelAndColourFields form={form} catalogue={catalogue} vehicle={vehicle} />
      <TextField
        control={control}
        name="plate"
        label={t('fleet.vehicle.plate')}
        icon={CarFront}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_PLATE_LENGTH}
      />
      <MileageField control={control} name="mileage_km" />
    </FormScreen>
  );
};
