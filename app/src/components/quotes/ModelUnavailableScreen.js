import { useNavigation, useRoute } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';
import { ScrollScreen } from '../layout/ScrollScreen';

/** Replaces the configurator or the review when an import has deactivated their model. */
export const ModelUnavailableScreen = ({ title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prospectId, revisedQuoteId } = useRoute().params;

  return (
    <ScrollScreen title={title}>
      <EmptyState
        icon={CarFront}
        title={t('configurator.modelUnavailableTitle')}
        message={t('configurator.modelUnavailableMessage')}
        action={{
          label: t('configurator.chooseModel'),
          onPress: () => navigation.popTo('ModelPicker', { prospectId, revisedQuoteId }),
        }}
      />
    </ScrollScreen>
  );
};
