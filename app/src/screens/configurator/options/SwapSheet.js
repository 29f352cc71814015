import { resolveConfiguration } from '@showlane/domain/catalogue/configuration';
import difference from 'lodash/difference';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { DetailRow } from '../../../components/common/DetailRow';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/layout/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { useCatalogueText } from '../useCatalogueText';

/** Shows all that choosing the conflicting `option` adds and removes, and the resulting total. */
export const SwapSheet = ({ model, option, selectedOptions, priceOptions, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { describeOptionPrice, getOptionLabel } = useCatalogueText();

  const title = t('configurator.swapTitle', { name: getOptionLabel(option) });
  const nextOptions = resolveConfiguration(
    model.options,
    [option, ...selectedOptions].map(({ id }) => id),
  );
  const nextTotal = priceOptions(nextOptions).total;

  const handleConfirm = () => {
    onClose();
    onConfirm(option);
  };

  if (!nextOptions.some(({ id }) => id === option.id)) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice message={t('configurator.swapImpossible')} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={title}
      footer={<AppButton label={t('configurator.swap')} onPress={handleConfirm} />}
      onClose={onClose}
    >
      <RowGroup>
        {difference(nextOptions, selectedOptions).map((added) => (
          <ListRow
            key={added.id}
            title={getOptionLabel(added)}
            subtitle={joinDetails(t('configurator.added'), describeOptionPrice(added))}
            leading={<IconTile icon={Plus} tone="success" />}
          />
        ))}
        {difference(selectedOptions, nextOptions).map((removed) => (
          <ListRow
            key={removed.id}
            title={getOptionLabel(removed)}
            subtitle={t('configurator.removed')}
            leading={<IconTile icon={Minus} tone="danger" />}
          />
        ))}
        <DetailRow label={t('configurator.newTotal')} value={formatMoney(nextTotal)} />
      </RowGroup>
    </Sheet>
  );
};
