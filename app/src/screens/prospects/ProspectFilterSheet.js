import { PROSPECT_SOURCES } from '@showlane/domain/prospects/prospectSchemas';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { ChipGroup } from '../../components/common/ChipGroup';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { Sheet } from '../../components/layout/Sheet';
import { usePermission } from '../../contexts/AuthContext';
import { useTeamMembers } from '../../hooks/useTeamMembers';

const FilterChips = ({ label, options, ...groupProps }) => {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label}>
      <ChipGroup
        label={label}
        options={[{ value: null, label: t('common.all') }, ...options]}
        {...groupProps}
      />
    </FieldFrame>
  );
};

const OwnerFilter = (filterProps) => {
  const { t } = useTranslation();
  const { data: members = [] } = useTeamMembers();
  const options = members.map(({ id, name }) => ({ value: id, label: name }));
  return <FilterChips label={t('fields.owner_id')} options={options} {...filterProps} />;
};

export const ProspectFilterSheet = ({ filters, hasOwnerFilter, onChange, onClose }) => {
  const { t } = useTranslation();
  const canManage = usePermission('manageProspects');

  return (
    <Sheet
      title={t('prospects.filters')}
      footer={<AppButton label={t('prospects.showProspects')} onPress={onClose} />}
      onClose={onClose}
    >
      <FilterChips
        label={t('fields.source')}
        options={PROSPECT_SOURCES.map((value) => ({ value, label: t(`prospectSources.${value}`) }))}
        value={filters.source}
        onChange={(source) => onChange({ source })}
      />
      {canManage && hasOwnerFilter && (
        <OwnerFilter
          value={filters.owner_id}
          onChange={(ownerId) => onChange({ owner_id: ownerId })}
        />
      )}
    </Sheet>
  );
};
