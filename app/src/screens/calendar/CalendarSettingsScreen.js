import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { OptionRow } from '../../components/common/OptionRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { useServices } from '../../contexts/ServicesContext';
import {
  useCalendarSettings,
  useChangeCalendarSettings,
  useRequestCalendarPermission,
} from '../../hooks/useCalendarSettings';

const PERMISSION_TONES = { granted: 'success', undetermined: 'neutral', blocked: 'danger' };

const PermissionSection = ({ permission }) => {
  const { t } = useTranslation();
  const { links } = useServices();
  const { mutate: requestPermission } = useRequestCalendarPermission();

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('calendar.access')}
          leading={<IconTile icon={ShieldCheck} tone="info" />}
          trailing={
            <Badge
              tone={PERMISSION_TONES[permission]}
              label={t(`calendar.permissions.${permission}`)}
            />
          }
        />
      </RowGroup>
      {permission === 'undetermined' && (
        <AppButton label={t('calendar.allowAccess')} onPress={requestPermission} />
      )}
      {permission === 'blocked' && (
        <AppButton label={t('calendar.openSystemSettings')} onPress={links.openSystemSettings} />
      )}
    </>
  );
};

const CalendarChoice = ({ settings: { calendars, calendarId }, onChange }) => {
  const { t } = useTranslation();
  const selectedCalendar = calendars.find(({ id }) => id === calendarId) ?? calendars[0];

  // A change recreates every event, so pressing the stored choice does nothing.
  const handleCalendarPress = ({ id }) => {
    if (id !== calendarId) onChange({ calendarId: id });
  };

  return (
    <Section title={t('calendar.addEventsTo')}>
      {calendars.length === 0 ? (
        <EmptyCard icon={CalendarX} tone="warning" message={t('calendar.noCalendars')} />
      ) : (
        <RowGroup>
          {calendars.map((calendar) => (
            <OptionRow
              key={calendar.id}
              title={calendar.title}
              subtitle={calendar.accountName}
              isSelected={calendar === selectedCalendar}
              onPress={() => handleCalendarPress(calendar)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
};

export const CalendarSettingsScreen = () => {
  const { t } = useTranslation();
  const query = useCalendarSettings();
  const {
    mutate: changeSettings,
    isPending,
    variables: requestedChanges,
  } = useChangeCalendarSettings();

  const renderSettings = (storedSettings) => {
    const settings = {
      ...storedSettings,
      ...((isPending || query.isFetching) && requestedChanges),
    };
    return (
      <>
        <RowGroup>
          <SwitchRow
            title={t('calendar.syncOnDevice')}
            leading={<IconTile icon={CalendarCheck} tone="success" />}
            value={settings.isEnabled}
            onChange={(isEnabled) => changeSettings({ isEnabled })}
          />
        </RowGroup>
        <AppText colour="secondary">{t('calendar.sharedDeviceHint')}</AppText>
        {settings.isEnabled && <PermissionSection permission={settings.permission} />}
        {settings.isEnabled && settings.permission === 'granted' && (
          <CalendarChoice settings={settings} onChange={changeSettings} />
        )}
      </>
    );
  };

  return (
    <ScrollScreen title={t('calendar.title')} isNarrow>
      <QueryContent query={query}>{renderSettings}</QueryContent>
    </ScrollScreen>
  );
};
