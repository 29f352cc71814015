import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { getCustomerName } from '../../../utils/getCustomerName';
import { getUserName } from '../../../utils/getUserName';

/** Opens the customer. When `prospectId` is null they are a colleague's, who is named instead. */
export const CustomerRow = ({ prospectId, prospectName, ownerName, tone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const salespersonName = getUserName(ownerName);

  if (!prospectId) {
    return (
      <ListRow
        title={salespersonName}
        subtitle={t('stock.detail.colleaguesCustomer')}
        leading={<Avatar name={salespersonName} />}
      />
    );
  }
  return (
    <ListRow
      hasChevron
      title={getCustomerName(prospectName)}
      subtitle={t('stock.detail.customerOf', { name: salespersonName })}
      leading={<Avatar name={getCustomerName(prospectName)} tone={tone} />}
      onPress={() => navigation.push('ProspectDetail', { prospectId })}
    />
  );
};
