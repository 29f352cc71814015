import { useNavigation } from '@react-navigation/native';
import { getBalanceRow } from '@showlane/domain/quotes/breakdown';
import { parsePartialAdjustments } from '@showlane/domain/quotes/quoteSchemas';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FormScreen } from '../../../components/forms/FormScreen';
import { PickerButton } from '../../../components/forms/PickerButton';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { ProspectPickerSheet } from '../../../components/prospects/ProspectPickerSheet';
import { BarAmount } from '../../../components/quotes/BarAmount';
import { PricingNotices } from '../../../components/quotes/PricingNotices';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProspectSubtitle } from '../../../hooks/useProspectSubtitle';
import { useWindowShape } from '../../../hooks/useWindowShape';
import { QuoteSummary } from '../QuoteSummary';
import { AdjustmentFields } from './AdjustmentFields';
import { ReviewedCar } from './ReviewedCar';
import { useQuoteReviewForm } from './useQuoteReviewForm';

const useTypedAdjustments = (control) => parsePartialAdjustments(useWatch({ control }));

const LiveSummary = ({ control, pricing }) => (
  <QuoteSummary pricing={pricing} adjustments={useTypedAdjustments(control)} />
);

const LiveBalance = ({ control, pricing }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { kind, amount } = getBalanceRow({ ...useTypedAdjustments(control), total: pricing.total });

  return (
    <View accessible>
      <AppText variant="caption" colour="secondary">
        {t(`quotes.rows.${kind}`)}
      </AppText>
      <BarAmount>{formatMoney(amount)}</BarAmount>
    </View>
  );
};

/** `onProspectChange(prospect)` is given only when the user chooses the prospect here. */
export const QuoteReviewForm = ({ onProspectChange, ...formProps }) => {
  const { review, prospectId, prospect } = formProps;
  const { pricing } = review;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLandscape } = useWindowShape();
  const subtitle = useProspectSubtitle(prospectId);
  const form = useQuoteReviewForm(formProps);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openPicker = () => setIsPickerOpen(true);
  const closePicker = () => setIsPickerOpen(false);

  const fields = (
    <>
      {isLandscape && <ReviewedCar pricing={pricing} />}
      <PricingNotices {...review} />
      {onProspectChange && (
        <FieldFrame label={t('quotes.customer')}>
          <PickerButton
            label={t('quotes.customer')}
            icon={User}
            text={prospect?.name}
            placeholder={t('quoteReview.chooseProspect')}
            onPress={openPicker}
          />
        </FieldFrame>
      )}
      <AdjustmentFields form={form} tradeIns={prospect?.trade_ins ?? []} />
    </>
  );

  return (
    <FormScreen
      form={prospectId ? form : { ...form, submitForm: openPicker }}
      title={t('quoteReview.title')}
      subtitle={subtitle}
      dismiss="back"
      offlineBehaviour="saving"
      isNarrow={false}
      submitLabel={t('quoteReview.save')}
      secondaryAction={<LiveBalance control={form.control} pricing={pricing} />}
    >
      {!isLandscape && <ReviewedCar pricing={pricing} />}
      <TwoColumns start={fields} end={<LiveSummary control={form.control} pricing={pricing} />} />
      {isPickerOpen && (
        <ProspectPickerSheet
          title={t('quoteReview.pickerTitle')}
          isCustomerFacing
          onSelect={onProspectChange}
          onCreate={() =>
            navigation.navigate('ProspectForm', {
              returnTo: 'QuoteReview',
              initialValues: { model_interest_id: pricing.model_id },
            })
          }
          onClose={closePicker}
        />
      )}
    </FormScreen>
  );
};
