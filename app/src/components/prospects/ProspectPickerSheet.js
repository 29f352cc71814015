import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../constants/prospectAppearance';
import { useFormatters } from '../../hooks/useFormatters';
import { useProspectList } from '../../hooks/useProspectList';
import { joinDetails } from '../../utils/joinDetails';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SearchField } from '../common/SearchField';
import { EmptyCard } from '../feedback/EmptyCard';
import { QueryFallback } from '../feedback/QueryFallback';
import { Sheet } from '../layout/Sheet';

const MIN_CUSTOMER_FACING_SEARCH_LENGTH = 2;

const ProspectMatches = ({ status, searchText, onSelect }) => {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { query, prospects } = useProspectList({ status, search_text: searchText });
  const namedProspects = prospects?.filter((prospect) => !prospect.erased_at);

  return (
    <>
      {!prospects && <QueryFallback query={query} />}
      {namedProspects?.length === 0 && (
        <EmptyCard
          icon={Users}
          message={t(searchText ? 'prospects.noMatch' : 'prospects.noneToChoose')}
        />
      )}
      {namedProspects?.length > 0 && (
        <RowGroup>
          {namedProspects.map((prospect) => (
            <ListRow
              key={prospect.id}
              title={prospect.name}
              subtitle={joinDetails(
                prospect.phone && formatPhone(prospect.phone),
                prospect.model_interest_name,
              )}
              leading={<Avatar name={prospect.name} tone={STATUS_TONES[prospect.status]} />}
              onPress={() => onSelect(prospect)}
            />
          ))}
        </RowGroup>
      )}
      {query.hasNextPage && (
        <AppText colour="secondary" align="center">
          {t('common.searchForMore')}
        </AppText>
      )}
    </>
  );
};

/**
 * Picks a prospect and closes. A null `status` offers closed ones too. `onCreate` adds a button
 * for a new one. With `isCustomerFacing`, no one is listed until they are searched for.
 */
export const ProspectPickerSheet = ({
  status = 'open',
  isCustomerFacing = false,
  onSelect,
  onCreate,
  onClose,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isListHidden =
    isCustomerFacing && searchText.trim().length < MIN_CUSTOMER_FACING_SEARCH_LENGTH;

  const handleSelect = (prospect) => {
    onClose();
    onSelect(prospect);
  };

  const handleCreate = () => {
    onClose();
    onCreate();
  };

  const footer = onCreate && (
    <AppButton
      icon={UserPlus}
      label={t('prospects.newProspect')}
      variant="secondary"
      onPress={handleCreate}
    />
  );

  return (
    <Sheet footer={footer} onClose={onClose} {...sheetProps}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('prospects.searchPlaceholder')}
      />
      {isListHidden ? (
        <EmptyCard icon={Users} message={t('prospects.searchToChoose')} />
      ) : (
        <ProspectMatches status={status} searchText={searchText} onSelect={handleSelect} />
      )}
    </Sheet>
  );
};
