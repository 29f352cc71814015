import { useNavigation } from '@react-navigation/native';
import { isQuotableProspect } from '@showlane/domain/quotes/isQuotableProspect';
import CarFront from 'lucide-react-native/icons/car-front';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Palette from 'lucide-react-native/icons/palette';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { ActionBar } from '../../components/layout/ActionBar';
import { MenuSheet } from '../../components/layout/MenuSheet';
import { usePermission } from '../../contexts/AuthContext';
import { useToast } from '../../contexts/ToastContext';
import { useShareQuote } from '../../hooks/useQuotes';
import { describeError } from '../../utils/describeError';
import { useValidityBadge } from './useValidityBadge';

export const QuoteActionBar = ({ quote }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const shareMutation = useShareQuote();
  const canWrite = usePermission('writeProspects');
  const { state } = useValidityBadge(quote);
  const [isReviseMenuOpen, setIsReviseMenuOpen] = useState(false);

  const canRevise = canWrite && isQuotableProspect(quote.prospect);
  const revisionParams = { prospectId: quote.prospect_id, revisedQuoteId: quote.id };

  const openReview = () =>
    navigation.navigate('QuoteReview', { ...revisionParams, usedCarId: quote.used_car_id });
  const openConfigurator = () =>
    navigation.navigate('Configurator', { ...revisionParams, modelId: quote.model_id });

  const handleRevise = () => {
    if (quote.used_car_id) openReview();
    else if (state === 'expired') openConfigurator();
    else setIsReviseMenuOpen(true);
  };

  const handleShare = () =>
    shareMutation.mutate(quote, { onError: (error) => showToast(describeError(error)) });

  if (state === 'superseded') {
    return (
      <ActionBar>
        <AppButton
          label={t('quotes.openRevision', { reference: quote.superseded_by_reference })}
          onPress={() => navigation.setParams({ quoteId: quote.superseded_by_id })}
        />
      </ActionBar>
    );
  }

  const reviseItems = [
    {
      icon: HandCoins,
      tone: 'success',
      label: t('quotes.reviseDeal'),
      description: t('quotes.reviseDealDescription'),
      onPress: openReview,
    },
    {
      icon: Palette,
      tone: 'info',
      label: t('quotes.reviseCar'),
      description: t('quotes.reviseCarDescription'),
      onPress: openConfigurator,
    },
    {
      icon: CarFront,
      tone: 'violet',
      label: t('quotes.reviseModel'),
      description: t('quotes.reviseModelDescription'),
      onPress: () => navigation.navigate('ModelPicker', revisionParams),
    },
  ];

  return (
    <>
      <ActionBar>
        {canRevise && (
          <AppButton label={t('quotes.revise')} variant="secondary" onPress={handleRevise} />
        )}
        <AppButton
          label={t('quotes.sharePdf')}
          icon={Share}
          isBusy={shareMutation.isPending}
          onPress={handleShare}
        />
      </ActionBar>
      {isReviseMenuOpen && (
        <MenuSheet
          title={t('quotes.reviseTitle', { reference: quote.reference })}
          subtitle={t('quotes.reviseSubtitle')}
          items={reviseItems}
          onClose={() => setIsReviseMenuOpen(false)}
        />
      )}
    </>
  );
};
