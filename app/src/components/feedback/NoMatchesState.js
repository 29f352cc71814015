import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export const NoMatchesState = ({ onClearFilters }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('states.noMatchesTitle')}
      message={t('states.noMatchesMessage')}
      action={{ label: t('common.clearFilters'), variant: 'secondary', onPress: onClearFilters }}
    />
  );
};
