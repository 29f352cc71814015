import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowSection } from '../../../components/layout/RowSection';
import { LEVEL_APPEARANCE } from '../appearance';
import { UserAvatar } from '../users/UserAvatar';
import { UserStatusBadge } from '../users/UserStatusBadge';
import { OrganisationRow } from './OrganisationRow';

const CHILD_LEVELS = { national: 'region', region: 'dealer' };

/** The organisations directly under `organisation`, and the people who work in it. */
export const OrganisationMembers = ({ organisation: { id, level, children, users } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const childLevel = CHILD_LEVELS[level];
  const inviteAction = {
    label: t('network.invite'),
    onPress: () => navigation.push('UserForm', { orgId: id }),
  };

  const childrenSection = childLevel && (
    <RowSection
      title={t(`network.children.${level}`)}
      action={{
        label: t(`network.add.${childLevel}`),
        onPress: () => navigation.push('OrganisationForm', { level: childLevel, parentId: id }),
      }}
      emptyState={{ ...LEVEL_APPEARANCE[childLevel], message: t(`network.noChildren.${level}`) }}
    >
      {children.map((child) => (
        <OrganisationRow
          key={child.id}
          organisation={child}
          onPress={() => navigation.push('OrganisationDetail', { orgId: child.id })}
        />
      ))}
    </RowSection>
  );

  return (
    <>
      {childrenSection}
      <RowSection
        title={t('network.people')}
        emptyState={{ icon: Users, message: t('network.noPeople'), action: inviteAction }}
      >
        {users.map((user) => (
          <ListRow
            key={user.id}
            title={user.name}
            subtitle={t(`roles.${user.role}`)}
            leading={<UserAvatar user={user} />}
            trailing={<UserStatusBadge status={user.status} />}
            hasChevron
            onPress={() => navigation.push('UserDetail', { userId: user.id })}
          />
        ))}
      </RowSection>
    </>
  );
};
