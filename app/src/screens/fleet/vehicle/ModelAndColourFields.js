import { getShowcaseColour } from '@showlane/domain/catalogue/showcaseColour';
import uniqBy from 'lodash/uniqBy';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { SelectField } from '../../../components/forms/SelectField';
import { VehicleGridField } from '../../../components/vehicles/VehicleGridField';
import { FleetVehicleImage } from '../FleetVehicleImage';

// An edited vehicle's own model comes first, even if it has left the catalogue.
function listModels(catalogue, vehicle) {
  if (!vehicle) return catalogue.models;
  const ownModel = {
    id: vehicle.model_id,
    name: vehicle.model_name,
    body_style: vehicle.body_style,
  };
  return uniqBy([ownModel, ...catalogue.models], 'id');
}

const listColours = (catalogue, modelId) =>
  catalogue.options.filter((option) => option.model_id === modelId && option.colour_hex);

/** Chooses a model from the catalogue, and then one of that model's colours. */
export const ModelAndColourFields = ({ form, catalogue, vehicle }) => {
  const { t } = useTranslation();
  const { control } = form;
  const [modelId, colourHex] = useWatch({ control, name: ['model_id', 'colour_hex'] });
  const models = listModels(catalogue, vehicle);
  const bodyStyle = models.find(({ id }) => id === modelId)?.body_style;

  const getDefaultColour = (id) => getShowcaseColour(catalogue.options, id) ?? null;

  const modelOptions = models.map((model) => ({
    value: model.id,
    label: model.name,
    bodyStyle: model.body_style,
    colourHex: model.id === modelId ? colourHex : getDefaultColour(model.id),
  }));

  const colourOptions = listColours(catalogue, modelId).map((colour) => ({
    value: colour.colour_hex,
    label: colour.name,
    leading: (
      <FleetVehicleImage vehicle={{ body_style: bodyStyle, colour_hex: colour.colour_hex }} />
    ),
  }));

  return (
    <>
      <VehicleGridField
        control={control}
        name="model_id"
        label={t('fleet.vehicle.model')}
        options={modelOptions}
        onChange={(id) => form.setValue('colour_hex', getDefaultColour(id))}
      />
      {models.length === 0 && <Notice message={t('fleet.vehicle.noModels')} />}
      {colourOptions.length > 0 && (
        <SelectField
          control={control}
          name="colour_hex"
          label={t('fleet.vehicle.colour')}
          options={colourOptions}
        />
      )}
    </>
  );
};
