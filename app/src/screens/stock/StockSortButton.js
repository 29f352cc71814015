import { USED_CAR_SORTS } from '@showlane/domain/stock/usedCarSchemas';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { OptionSheet } from '../../components/forms/OptionSheet';
import { translateOptions } from '../../utils/translateOptions';

export const StockSortButton = ({ value, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <RoundButton
        icon={ArrowUpDown}
        label={t('stock.list.sort')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('stock.list.sort')}
          options={translateOptions(USED_CAR_SORTS, 'stock.sorts')}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
