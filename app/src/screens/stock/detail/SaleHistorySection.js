import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowSection } from '../../../components/layout/RowSection';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCustomerName } from '../../../utils/getCustomerName';
import { joinDetails } from '../../../utils/joinDetails';

/** The car's sales that the user may see, including those before a restock. */
export const SaleHistorySection = ({ car }) => {
  const { t } = useTranslation();
  const { formatPrice, formatShortDate } = useFormatters();
  const navigation = useNavigation();
  if (car.sales.length === 0) return null;

  return (
    <RowSection
      title={t(car.status === 'sold' ? 'stock.detail.sales' : 'stock.detail.earlierSales')}
    >
      {car.sales.map((sale) => (
        <ListRow
          key={sale.id}
          hasChevron
          title={getCustomerName(sale.prospect_name)}
          subtitle={joinDetails(formatShortDate(sale.sold_at), formatPrice(sale.amount))}
          leading={<IconTile icon={Trophy} tone="success" isRound />}
          onPress={() => navigation.push('ProspectDetail', { prospectId: sale.prospect_id })}
        />
      ))}
    </RowSection>
  );
};
