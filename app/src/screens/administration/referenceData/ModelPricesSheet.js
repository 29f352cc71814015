import { getShowcaseColour } from '@showlane/domain/catalogue/showcaseColour';
import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/common/DetailRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { Sheet } from '../../../components/layout/Sheet';
import { VehicleBackdrop } from '../../../components/vehicles/VehicleBackdrop';
import { VehicleImage } from '../../../components/vehicles/VehicleImage';
import { useFormatters } from '../../../hooks/useFormatters';

const IMAGE_WIDTH = 260;

export const ModelPricesSheet = ({ model, options, onClose }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const describePrice = (price) =>
    Number(price) === 0 ? t('referenceData.included') : formatPrice(price);

  return (
    <Sheet title={model.name} onClose={onClose}>
      <VehicleBackdrop>
        <VehicleImage
          bodyStyle={model.body_style}
          colourHex={getShowcaseColour(options, model.id)}
          width={IMAGE_WIDTH}
        />
      </VehicleBackdrop>
      <RowGroup>
        <DetailRow label={t('referenceData.basePrice')} value={formatPrice(model.base_price)} />
        <DetailRow label={t('network.code')} value={model.code} />
      </RowGroup>
      {Object.entries(groupBy(options, 'kind')).map(([kind, kindOptions]) => (
        <Section key={kind} title={t(`referenceData.optionKinds.${kind}`)}>
          <RowGroup>
            {kindOptions.map((option) => (
              <DetailRow key={option.id} label={option.name} value={describePrice(option.price)} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Sheet>
  );
};
