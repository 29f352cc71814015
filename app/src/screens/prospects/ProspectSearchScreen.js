import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_PROSPECT_FILTERS, ProspectBrowser } from './ProspectBrowser';

/** A list opened from another screen: a search, or with `ownerId` one person's pipeline. */
export const ProspectSearchScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { ownerId, ownerName, status = DEFAULT_PROSPECT_FILTERS.status } = route.params ?? {};
  const [filters, setFilters] = useState({ ...DEFAULT_PROSPECT_FILTERS, status });

  const handleOpen = useCallback(
    (prospectId) => navigation.navigate('ProspectDetail', { prospectId }),
    [navigation],
  );

  return (
    <ProspectBrowser
      title={ownerId ? t('prospects.pipeline') : t('prospects.findProspect')}
      subtitle={ownerName}
      fixedOwnerId={ownerId}
      focusesSearch={!ownerId}
      filters={filters}
      onFiltersChange={(changes) => setFilters({ ...filters, ...changes })}
      onOpen={handleOpen}
    />
  );
};
