import { getUsedCarTitle } from '@showlane/domain/stock/getUsedCarTitle';
import { canChangeTradeIn } from '@showlane/domain/stock/usedCarAccess';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { Section } from '../../../components/layout/Section';
import { ProspectPickerSheet } from '../../../components/prospects/ProspectPickerSheet';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUpdateUsedCar } from '../../../hooks/useUsedCars';
import { CustomerRow } from './CustomerRow';
import { useToastCallbacks } from './useToastCallbacks';

/** `isForBuyer` hides an unlinked car's section, where a link could be mistaken for a reservation. */
export const TradeInSection = ({ car, isForBuyer, onOfferPress }) => {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const user = useCurrentUser();
  const buildToastCallbacks = useToastCallbacks();
  const update = useUpdateUsedCar(car.id);
  const confirmUpdate = useConfirmedMutation(update);
  const [isChoosingProspect, setIsChoosingProspect] = useState(false);
  const isLinked = Boolean(car.trade_in_owner_id);
  const canChange = canChangeTradeIn(user, car) && car.status !== 'sold';
  if (!isLinked && (isForBuyer || !canChange)) return null;

  const handleLink = (prospect) =>
    update.mutate(
      { trade_in_prospect_id: prospect.id },
      buildToastCallbacks(t('stock.tradeIn.linked', { name: prospect.name })),
    );

  const handleUnlink = () =>
    confirmUpdate({
      question: {
        title: t('stock.tradeIn.unlinkTitle'),
        message: t('stock.tradeIn.unlinkMessage'),
        confirmLabel: t('stock.tradeIn.unlink'),
        isDestructive: true,
      },
      variables: { trade_in_prospect_id: null },
      successMessage: t('stock.tradeIn.unlinked'),
    });

  const sectionAction = isLinked
    ? { label: t('stock.tradeIn.unlink'), onPress: handleUnlink }
    : { label: t('stock.tradeIn.link'), onPress: () => setIsChoosingProspect(true) };

  return (
    <Section title={t('stock.tradeIn.title')} action={canChange && sectionAction}>
      {isLinked ? (
        <RowGroup>
          <CustomerRow
            prospectId={car.trade_in_prospect_id}
            prospectName={car.trade_in_prospect_name}
            ownerId={car.trade_in_owner_id}
            ownerName={car.trade_in_owner_name}
            tone="teal"
          />
          {(canChange || car.trade_in_offer) && (
            <ListRow
              title={
                car.trade_in_offer ? formatPrice(car.trade_in_offer) : t('stock.tradeIn.noOffer')
              }
              subtitle={t('stock.fields.trade_in_offer')}
              leading={<IconTile icon={HandCoins} tone="success" isRound />}
              hasChevron={canChange}
              onPress={canChange ? onOfferPress : undefined}
            />
          )}
        </RowGroup>
      ) : (
        <EmptyCard icon={ArrowLeftRight} message={t('stock.tradeIn.notLinked')} />
      )}
      {isChoosingProspect && (
        <ProspectPickerSheet
          title={t('stock.tradeIn.chooseProspect')}
          subtitle={getUsedCarTitle(car)}
          status={null}
          onSelect={handleLink}
          onClose={() => setIsChoosingProspect(false)}
        />
      )}
    </Section>
  );
};
