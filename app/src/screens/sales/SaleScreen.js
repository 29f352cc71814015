import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { usePermission } from '../../contexts/AuthContext';
import { useSale } from '../../hooks/useSales';
import { getCustomerName } from '../../utils/getCustomerName';
import { getQueryRecord } from '../../utils/getQueryRecord';
import { describeCancellations } from '../pipeline/describeCancellations';
import { buildHandoverParams } from './buildHandoverParams';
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
  const isEditable = canWrite && sale?.voided_at === null;
  const openRegistration = () => setIsRegistering(true);

  const footer = isEditable && !sale.registered_at && (
    <ActionBar>
      <AppButton label={t('sales.setRegistration')} icon={BadgeCheck} onPress={openRegistration} />
    </ActionBar>
  );

  return (
    <ScrollScreen
      title={t('sales.sale')}
      subtitle={sale && getCustomerName(sale.prospect_name)}
      actions={isEditable && <SaleMenu sale={sale} onEditRegistration={openRegistration} />}
      hero={sale && <SaleHero sale={sale} />}
      footer={footer}
      offlineBehaviour="blocked"
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<CardListSkeleton cardCount={2} leading="vehicle" />}>
        {() => <SaleDetails sale={sale} />}
      </QueryContent>
      {sale && isRegistering && (
        <RegistrationSheet sale={sale} onClose={() => setIsRegistering(false)} />
      )}
      {sale && cancelled && (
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
