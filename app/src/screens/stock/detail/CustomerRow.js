import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { getCustomerName } from '../../../utils/getCustomerName';
import { getUserName } from '../../../utils/getUserName';

/** Opens the customer. When `prospectId` is null they are a colleague's, who is named instead. */
export const CustomerRow = ({ prospectId, prospectName, ownerId, ownerName, tone }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnCustomer = useCurrentUser().id === ownerId;
  const ownerText = isOwnCustomer
    ? t('stock.detail.ownCustomer')
    : t('stock.detail.customerOf', { name: getUserName(ownerName) });

  if (!prospectId) {
    return (
      <ListRow
        title={ownerText}
        subtitle={t('stock.detail.hiddenCustomer')}
        leading={<IconTile icon={Lock} isRound />}
      />
    );
  }
  return (
    <ListRow
      hasChevron
      title={getCustomerName(prospectName)}
      subtitle={ownerText}
      leading={<Avatar name={getCustomerName(prospectName)} tone={tone} />}
      onPress={() => navigation.push('ProspectDetail', { prospectId })}
    />
  );
};
