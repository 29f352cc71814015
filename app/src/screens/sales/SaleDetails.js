import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { DetailRow } from '../../components/common/DetailRow';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/feedback/Notice';
import { RowSection } from '../../components/layout/RowSection';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { useFormatters } from '../../hooks/useFormatters';
import { getCustomerName } from '../../utils/getCustomerName';
import { getUserName } from '../../utils/getUserName';

export const SaleDetails = ({ sale }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useFormatters();
  const customerName = getCustomerName(sale.prospect_name);

  const details = (
    <RowSection title={t('sales.details')}>
      <DetailRow label={t('sales.soldAt')} value={formatLongDate(sale.sold_at)} />
      <DetailRow label={t('sales.soldBy')} value={getUserName(sale.user_name)} />
      {!sale.voided_at && (
        <DetailRow
          label={t('sales.registeredAt')}
          value={sale.registered_at ? formatLongDate(sale.registered_at) : t('sales.notYet')}
          valueColour={sale.registered_at ? 'success' : 'warning'}
        />
      )}
    </RowSection>
  );

  const links = (
    <RowSection title={t('sales.records')}>
      <ListRow
        title={customerName}
        subtitle={t('sales.customer')}
        leading={<Avatar name={customerName} tone="success" />}
        hasChevron
        onPress={() => navigation.navigate('ProspectDetail', { prospectId: sale.prospect_id })}
      />
      {Boolean(sale.quote_id) && (
        <ListRow
          title={t('sales.acceptedQuote')}
          subtitle={t('sales.acceptedQuoteHint')}
          leading={<IconTile icon={FileText} tone="warning" />}
          hasChevron
          onPress={() => navigation.navigate('Quote', { quoteId: sale.quote_id })}
        />
      )}
      {Boolean(sale.used_car_id) && (
        <ListRow
          title={t('sales.usedCar')}
          subtitle={sale.vin}
          leading={<IconTile icon={Car} tone="info" />}
          hasChevron
          onPress={() => navigation.navigate('UsedCarDetail', { usedCarId: sale.used_car_id })}
        />
      )}
    </RowSection>
  );

  return (
    <>
      {Boolean(sale.voided_at) && <Notice tone="neutral" message={t('sales.voidedNotice')} />}
      <TwoColumns start={details} end={links} />
    </>
  );
};
