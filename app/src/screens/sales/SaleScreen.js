import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { VehicleFallbackScreen } from '../../components/vehicles/VehicleFallbackScreen';
import { usePermission } from '../../contexts/AuthContext';
import { useSale } from '../../hooks/useSales';
import { getCustomerName } from '../../utils/getCustomerName';
import { getQueryRecord } from '../../utils/getQueryRecord';
import { describeCancellations } from '../pipeline/describeCancellations';
import { buildHandoverParams } from './handover';
import { HandoverOfferSheet } from './HandoverOfferSheet';
import { RegistrationSheet } from './RegistrationSheet';
import { SaleDetails } from './SaleDetails';
import { SaleHero } from './SaleHero';
import { SaleMenu } from './SaleMenu';

/** The `cancelled` param holds the counts from Mark won, and opens the handover offer. */
export const SaleScreen = ({ route, navigation }) => {
  const { saleId, cancelled } = route.params;
  const { t } = useTranslation();
  const canWrite = usePermission('writeProspects');
  const query = useSale(saleId);
  const [isRegistering, setIsRegistering] = useState(false);
  const sale = getQueryRecord(query);

  if (!sale) return <VehicleFallbackScreen title={t('sales.sale')} query={query} />;

  const isEditable = canWrite && !sale.voided_at;
  const openRegistration = () => setIsRegistering(true);

  const footer = isEditable && !sale.registered_at && (
    <ActionBar>
      <AppButton label={t('sales.setRegistration')} icon={BadgeCheck} onPress={openRegistration} />
    </ActionBar>
  );

  return (
    <ScrollScreen
      title={t('sales.sale')}
      subtitle={getCustomerName(sale.prospect_name)}
      actions={isEditable && <SaleMenu sale={sale} onEditRegistration={openRegistration} />}
      hero={<SaleHero sale={sale} />}
      footer={footer}
      offlineBehaviour="blocked"
      onRefresh={query.refetch}
    >
      <SaleDetails sale={sale} />
      {isRegistering && <RegistrationSheet sale={sale} onClose={() => setIsRegistering(false)} />}
      {cancelled && (
        <HandoverOfferSheet
          sale={sale}
          cancellationSummary={describeCancellations('closing.cancelled', cancelled)}
          onBook={() => navigation.replace('ActivityForm', buildHandoverParams(sale))}
          onClose={() => navigation.setParams({ cancelled: undefined })}
        />
      )}
    </ScrollScreen>
  );
};
