import { useTranslation } from 'react-i18next';
import { CompleteButton } from '../../components/common/CompleteButton';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SyncMark } from '../../components/prospects/SyncMark';
import { useFormatters } from '../../hooks/useFormatters';
import { getCustomerName } from '../../utils/getCustomerName';
import { joinDetails } from '../../utils/joinDetails';
import { ContactButton } from './ContactButton';

export const OverdueList = ({ activities, day, followUp }) => {
  const { t } = useTranslation();
  const { getDayOffset } = useFormatters();

  const renderRow = (activity) => {
    const type = t(`activityTypes.${activity.type}`);
    const name = getCustomerName(activity.prospect_name);
    return (
      <ListRow
        key={activity.id}
        title={name}
        subtitle={joinDetails(
          type,
          t('activities.daysLate', { count: -getDayOffset(activity.due_at) }),
        )}
        subtitleColour="danger"
        leadingControl={
          <CompleteButton
            label={t('activities.completeLabel', { type, name })}
            onPress={() => followUp.completeActivity(activity)}
          />
        }
        trailingControl={
          <ContactButton
            contact={{ name, phone: activity.prospect_phone, email: activity.prospect_email }}
            preferredType={activity.type}
            onPress={(contactType) =>
              followUp.contactForActivity(activity, contactType, day.agendaItems)
            }
          />
        }
        onPress={() => followUp.openAgendaItem(activity)}
      >
        <SyncMark syncState={activity.sync_state} />
      </ListRow>
    );
  };

  return <RowGroup>{activities.map(renderRow)}</RowGroup>;
};
