import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { LinkButton } from '../../components/common/LinkButton';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { SyncMark } from '../../components/prospects/SyncMark';
import { useCurrentUser } from '../../contexts/AuthContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { getCustomerName } from '../../utils/getCustomerName';
import { ContactButton } from './ContactButton';

const VISIBLE_LEAD_COUNT = 2;

export const UncontactedLeads = ({ day, followUp }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const currentTime = useCurrentTime();
  const { formatElapsedTime } = useFormatters();
  const { isWide } = useLayout();
  if (day.leads.length === 0) return null;

  const rows = (
    <RowGroup>
      {day.leads.slice(0, VISIBLE_LEAD_COUNT).map((lead) => (
        <ListRow
          key={lead.id}
          title={getCustomerName(lead.name)}
          subtitle={t('today.leadWaiting', {
            lead: t(`today.leadKinds.${lead.source}`),
            duration: formatElapsedTime(differenceInMinutes(currentTime, lead.created_at)),
          })}
          subtitleColour="info"
          leading={<Avatar name={getCustomerName(lead.name)} tone="info" />}
          trailingControl={
            <ContactButton
              contact={lead}
              variant="accent"
              onPress={(type) => followUp.contactProspect(lead, type, day.agendaItems)}
            />
          }
          onPress={() => followUp.openProspect(lead.id)}
        >
          <SyncMark syncState={lead.sync_state} />
        </ListRow>
      ))}
      {day.leadCount > VISIBLE_LEAD_COUNT && (
        <LinkButton
          label={t('today.allLeads', { count: day.leadCount })}
          onPress={() =>
            navigation.navigate('OwnerPipeline', {
              ownerId: user.id,
              ownerName: user.name,
              status: 'new',
            })
          }
        />
      )}
    </RowGroup>
  );

  // The heading lines the card up with the next column. A phone has no height to spare for it.
  return isWide ? <Section title={t('today.newLeads')}>{rows}</Section> : rows;
};
