import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Sheet } from '../../components/layout/Sheet';
import { useFormatters } from '../../hooks/useFormatters';
import { getCustomerName } from '../../utils/getCustomerName';
import { getUserName } from '../../utils/getUserName';
import { joinDetails } from '../../utils/joinDetails';

/** Follows Mark won. `cancellationSummary` is a sentence, or empty when nothing was cancelled. */
export const HandoverOfferSheet = ({ sale, cancellationSummary, onBook, onClose }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const footer = (
    <>
      <AppButton label={t('sales.bookHandover')} icon={CalendarPlus} onPress={onBook} />
      <AppButton label={t('sales.notNow')} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={t('sales.handoverTitle')}
      subtitle={t('sales.handoverMessage', { name: getCustomerName(sale.prospect_name) })}
      footer={footer}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          title={joinDetails(sale.title, formatMoney(sale.amount))}
          subtitle={t('sales.credited', { name: getUserName(sale.user_name) })}
          leading={<IconTile icon={Trophy} tone="success" />}
        >
          {Boolean(cancellationSummary) && (
            <AppText colour="secondary">{cancellationSummary}</AppText>
          )}
        </ListRow>
      </RowGroup>
    </Sheet>
  );
};
