import { getShowcaseColour } from '@showlane/domain/catalogue/showcaseColour';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { VehicleImage } from '../../../components/vehicles/VehicleImage';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { ModelPricesSheet } from './ModelPricesSheet';

const THUMBNAIL_WIDTH = 88;

export const ModelsSection = ({ catalogue }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const [openModel, setOpenModel] = useState(null);
  const listOptions = (model) => catalogue.options.filter((option) => option.model_id === model.id);

  return (
    <Section title={t('referenceData.models')}>
      <RowGroup>
        {catalogue.models.map((model) => (
          <ListRow
            key={model.id}
            title={model.name}
            subtitle={joinDetails(
              formatPrice(model.base_price),
              t('referenceData.optionCount', { count: listOptions(model).length }),
            )}
            leading={
              <VehicleImage
                bodyStyle={model.body_style}
                colourHex={getShowcaseColour(catalogue.options, model.id)}
                width={THUMBNAIL_WIDTH}
              />
            }
            hasChevron
            onPress={() => setOpenModel(model)}
          />
        ))}
      </RowGroup>
      {openModel && (
        <ModelPricesSheet
          model={openModel}
          options={listOptions(openModel)}
          onClose={() => setOpenModel(null)}
        />
      )}
    </Section>
  );
};
