import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { DetailRow } from '../../components/common/DetailRow';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { useAuth, usePermission } from '../../contexts/AuthContext';
import { useSignOut } from '../../hooks/useSignOut';
import { ProfileSheet } from './ProfileSheet';

const SettingsLink = ({ name, icon, tone, onPress }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t(`settings.links.${name}.title`)}
      subtitle={t(`settings.links.${name}.description`)}
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={onPress}
    />
  );
};

export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { user, config } = useAuth();
  const worksWithProspects = usePermission('writeProspects');
  const { requestSignOut, isSigningOut } = useSignOut();
  const [isEditingProfile, setIsEditingProfile] = useState(false);

  const profileSection = (
    <Section
      title={t('settings.profile')}
      action={{ label: t('common.edit'), onPress: () => setIsEditingProfile(true) }}
    >
      <RowGroup>
        <ListRow
          title={user.name}
          subtitle={user.email}
          leading={<Avatar name={user.name} tone="info" />}
        />
        <DetailRow label={t('users.role')} value={t(`roles.${user.role}`)} />
        <DetailRow label={t('users.organisation')} value={user.organisation.name} />
      </RowGroup>
    </Section>
  );
  const deviceSection = worksWithProspects && (
    <Section title={t('settings.device')}>
      <RowGroup>
        <SettingsLink
          name="calendar"
          icon={CalendarCheck}
          tone="success"
          onPress={() => navigation.navigate('CalendarSettings')}
        />
        <SettingsLink
          name="outbox"
          icon={CloudUpload}
          tone="warning"
          onPress={() => navigation.navigate('Outbox')}
        />
      </RowGroup>
    </Section>
  );
  const securitySection = (
    <Section title={t('settings.security')}>
      <RowGroup>
        <SettingsLink
          name="password"
          icon={Lock}
          tone="violet"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SettingsLink
          name="deletion"
          icon={Trash}
          tone="danger"
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </RowGroup>
    </Section>
  );

  return (
    <ScrollScreen title={t('settings.title')} isNarrow>
      {profileSection}
      {deviceSection}
      {securitySection}
      <AppButton
        label={t('auth.signOut')}
        icon={LogOut}
        variant="secondary"
        isBusy={isSigningOut}
        onPress={requestSignOut}
      />
      <AppText variant="caption" colour="secondary" align="center">
        {t('settings.version', { version: config.appVersion })}
      </AppText>
      {isEditingProfile && <ProfileSheet onClose={() => setIsEditingProfile(false)} />}
    </ScrollScreen>
  );
};
