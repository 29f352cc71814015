import MailClock from 'lucide-react-native/icons/mail-clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/common/DetailRow';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Notice } from '../../../components/feedback/Notice';
import { Section } from '../../../components/layout/Section';
import { TwoColumns } from '../../../components/layout/TwoColumns';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUser } from '../../../hooks/useUsers';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { joinDetails } from '../../../utils/joinDetails';
import { LEVEL_APPEARANCE, ROLE_TONES } from '../appearance';
import { RecordScreen } from '../RecordScreen';
import { UserActions } from './UserActions';

const STATUS_NOTICES = {
  invited: { icon: MailClock, tone: 'warning' },
  inactive: { icon: UserX, tone: 'neutral' },
};

const UserDetails = ({ user, onOrganisationPress }) => {
  const { t } = useTranslation();
  const { formatLongDate, formatNumber } = useFormatters();

  const accountSection = (
    <Section title={t('users.account')}>
      <RowGroup>
        <DetailRow label={t('users.email')} value={user.email} />
        <DetailRow label={t('users.status')} value={t(`users.statuses.${user.status}`)} />
        <DetailRow label={t('users.added')} value={formatLongDate(user.created_at)} />
        {user.org_level === 'dealer' && (
          <DetailRow
            label={t('users.openProspects')}
            value={formatNumber(user.open_prospect_count)}
          />
        )}
      </RowGroup>
    </Section>
  );
  const accessSection = (
    <Section title={t('users.access')}>
      <RowGroup>
        <ListRow
          title={t(`roles.${user.role}`)}
          subtitle={t(`users.roleDescriptions.${user.role}`)}
          leading={<IconTile icon={ShieldCheck} tone={ROLE_TONES[user.role]} />}
        />
        <ListRow
          title={user.org_name}
          subtitle={t(`levels.${user.org_level}`)}
          leading={<IconTile {...LEVEL_APPEARANCE[user.org_level]} />}
          hasChevron
          onPress={onOrganisationPress}
        />
      </RowGroup>
    </Section>
  );

  return (
    <>
      {user.status in STATUS_NOTICES && (
        <Notice
          {...STATUS_NOTICES[user.status]}
          message={t(`users.statusNotices.${user.status}`)}
        />
      )}
      <TwoColumns start={accountSection} end={accessSection} />
    </>
  );
};

export const UserDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { userId } = route.params;
  const userQuery = useUser(userId);
  const user = getQueryRecord(userQuery);

  return (
    <RecordScreen
      query={userQuery}
      name={user?.name}
      summary={user && joinDetails(t(`roles.${user.role}`), user.org_name)}
      hero={
        user && (
          <UserActions user={user} onEditPress={() => navigation.push('UserForm', { userId })} />
        )
      }
    >
      {() => (
        <UserDetails
          user={user}
          onOrganisationPress={() => navigation.push('OrganisationDetail', { orgId: user.org_id })}
        />
      )}
    </RecordScreen>
  );
};
