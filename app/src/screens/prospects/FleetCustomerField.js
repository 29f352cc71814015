import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../components/common/OptionRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SearchField } from '../../components/common/SearchField';
import { QueryContent } from '../../components/feedback/QueryContent';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { PickerButton } from '../../components/forms/PickerButton';
import { Sheet } from '../../components/layout/Sheet';
import { useFleetCustomers } from '../../hooks/useCatalogue';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';

const FleetCustomerSearch = ({ selectedId, onSelect }) => {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedSearch(typedText);
  const query = useFleetCustomers(searchText);

  return (
    <>
      <SearchField value={typedText} onChangeText={setTypedText} placeholder={t('common.search')} />
      <QueryContent query={query}>
        {({ items }) => (
          <RowGroup>
            <OptionRow
              title={t('common.none')}
              isSelected={!selectedId}
              onPress={() => onSelect(null)}
            />
            {items.map((customer) => (
              <OptionRow
                key={customer.id}
                title={customer.company}
                subtitle={t('prospects.fleetSize', { count: customer.fleet_size })}
                isSelected={customer.id === selectedId}
                onPress={() => onSelect(customer)}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </>
  );
};

export const FleetCustomerField = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'fleet_customer_id' });
  // The name is a form value too, so that a restored draft can show it. The schema drops it.
  const { field: companyField } = useController({ control, name: 'fleet_customer_company' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fields.fleet_customer_id');

  const handleSelect = (customer) => {
    setIsOpen(false);
    field.onChange(customer?.id ?? null);
    companyField.onChange(customer?.company ?? null);
  };

  return (
    <FieldFrame label={label} error={fieldState.error}>
      <PickerButton
        label={label}
        text={companyField.value}
        placeholder={t('common.optional')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <FleetCustomerSearch selectedId={field.value} onSelect={handleSelect} />
        </Sheet>
      )}
    </FieldFrame>
  );
};
