import { USER_STATUSES } from '@showlane/domain/accounts/userSchemas';
import sum from 'lodash/sum';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FilterPills } from '../../components/common/FilterPills';
import { RoundButton } from '../../components/common/RoundButton';
import { SearchField } from '../../components/common/SearchField';
import { NoMatchesState } from '../../components/feedback/NoMatchesState';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { SearchAndFilters } from '../../components/layout/SearchAndFilters';
import { useTabList } from '../../contexts/TabListContext';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useUserList } from '../../hooks/useUsers';
import { UserCard } from './users/UserCard';

const DEFAULT_FILTERS = { search_text: '', status: null };

export const UserListScreen = () => {
  const { t } = useTranslation();
  const { filters, updateFilters, openDetail, selectedRoute } = useTabList(DEFAULT_FILTERS);
  const usersQuery = useUserList({
    ...filters,
    search_text: useDebouncedSearch(filters.search_text),
  });
  const statusCounts = usersQuery.data?.pages[0].status_counts;

  const statusOptions = [
    {
      value: null,
      label: t('common.all'),
      count: statusCounts && sum(Object.values(statusCounts)),
    },
    ...USER_STATUSES.map((status) => ({
      value: status,
      label: t(`users.statuses.${status}`),
      count: statusCounts?.[status],
    })),
  ];
  const hero = (
    <SearchAndFilters
      search={
        <SearchField
          value={filters.search_text}
          onChangeText={(text) => updateFilters({ search_text: text })}
          placeholder={t('users.searchPlaceholder')}
        />
      }
      filters={
        <FilterPills
          label={t('users.status')}
          options={statusOptions}
          value={filters.status}
          onChange={(status) => updateFilters({ status })}
        />
      }
    />
  );

  return (
    <Screen
      title={t('tabs.UsersTab')}
      dismiss="none"
      offlineBehaviour="blocked"
      hero={hero}
      actions={
        <RoundButton
          icon={Plus}
          label={t('users.invite')}
          variant="accent"
          onPress={() => openDetail('UserForm')}
        />
      }
    >
      <PagedList
        query={usersQuery}
        renderItem={(user) => (
          <UserCard
            user={user}
            isSelected={user.id === selectedRoute?.params?.userId}
            onPress={() => openDetail('UserDetail', { userId: user.id })}
          />
        )}
        emptyState={<NoMatchesState onClearFilters={() => updateFilters(DEFAULT_FILTERS)} />}
      />
    </Screen>
  );
};
