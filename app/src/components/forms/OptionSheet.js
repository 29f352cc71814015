import { normaliseSearchText } from '@showlane/domain/common/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';
import { RowGroup } from '../common/RowGroup';
import { SearchField } from '../common/SearchField';
import { NoMatchesState } from '../feedback/NoMatchesState';
import { Sheet } from '../layout/Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 10;
const MAX_VISIBLE_OPTIONS = 40;

const OptionList = ({ options, value, onSelect }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const term = normaliseSearchText(searchText.trim());
  const matches = options.filter(({ label }) => normaliseSearchText(label).includes(term));

  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('common.search')}
        />
      )}
      {matches.length === 0 && <NoMatchesState onClearFilters={() => setSearchText('')} />}
      <RowGroup>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </RowGroup>
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <AppText colour="secondary" align="center">
          {t('common.searchForMore')}
        </AppText>
      )}
    </>
  );
};

/** A Sheet that picks one of `options`, each `{ value, label, description, leading }`, and closes. */
export const OptionSheet = ({ options, value, onSelect, onClose, ...sheetProps }) => {
  const handleSelect = (selectedValue) => {
    onClose();
    onSelect(selectedValue);
  };

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <OptionList options={options} value={value} onSelect={handleSelect} />
    </Sheet>
  );
};
