import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/common/RoundButton';
import { usePermission } from '../../contexts/AuthContext';
import { useTabList } from '../../contexts/TabListContext';
import { DEFAULT_PROSPECT_FILTERS, ProspectBrowser } from './ProspectBrowser';

export const ProspectListScreen = () => {
  const { t } = useTranslation();
  const canWrite = usePermission('writeProspects');
  const { filters, updateFilters, openDetail, selectedRoute } =
    useTabList(DEFAULT_PROSPECT_FILTERS);

  const handleOpen = useCallback(
    (prospectId) => openDetail('ProspectDetail', { prospectId }),
    [openDetail],
  );
  const handleAdd = () => openDetail('ProspectForm');

  return (
    <ProspectBrowser
      title={t('tabs.ProspectsTab')}
      dismiss="none"
      actions={
        canWrite && (
          <RoundButton
            icon={Plus}
            variant="accent"
            label={t('prospects.newProspect')}
            onPress={handleAdd}
          />
        )
      }
      filters={filters}
      selectedId={selectedRoute?.params?.prospectId}
      onFiltersChange={updateFilters}
      onOpen={handleOpen}
      onAdd={canWrite ? handleAdd : undefined}
    />
  );
};
