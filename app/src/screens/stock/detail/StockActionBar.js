import { useNavigation } from '@react-navigation/native';
import { CAR_DETAIL_FIELDS } from '@showlane/domain/stock/usedCarSchemas';
import pick from 'lodash/pick';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { usePermission } from '../../../contexts/AuthContext';

/** The next step of used-car staff with a car that is appraised or sold. */
export const StockActionBar = ({ car, onPricePress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageStock = usePermission('manageStock');
  if (!canManageStock) return null;

  if (car.status === 'sold') {
    return (
      <ActionBar>
        <AppButton
          icon={RotateCcw}
          label={t('stock.restock.action')}
          onPress={() =>
            navigation.navigate('UsedCarArrival', {
              soldCar: pick(car, 'id', ...CAR_DETAIL_FIELDS),
            })
          }
        />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      <AppButton
        icon={ClipboardCheck}
        variant={car.is_awaiting_appraisal ? 'primary' : 'secondary'}
        label={t(car.is_awaiting_appraisal ? 'stock.detail.appraise' : 'stock.detail.reappraise')}
        onPress={() => onPricePress('appraisal')}
      />
      {!car.is_awaiting_appraisal && (
        <AppButton
          icon={Tag}
          label={t('stock.priceSheets.stocking.title')}
          onPress={() => onPricePress('stocking')}
        />
      )}
    </ActionBar>
  );
};
