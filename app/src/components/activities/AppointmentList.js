import { isOpenItem, isTestDrive } from '@showlane/domain/activities/agendaItemState';
import { addMinutes } from 'date-fns/addMinutes';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { getCustomerName } from '../../utils/getCustomerName';
import { joinDetails } from '../../utils/joinDetails';
import { CompleteButton } from '../common/CompleteButton';
import { RowGroup } from '../common/RowGroup';
import { AgendaRow } from './AgendaRow';

/** One day's agenda items. `followUp` comes from useFollowUp. */
export const AppointmentList = ({ items, followUp }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const currentTime = useCurrentTime();

  const renderRow = (item) => {
    const type = t(`activityTypes.${item.type}`);
    const name = getCustomerName(item.prospect_name);
    const isCompletable =
      isOpenItem(item) && !isTestDrive(item) && new Date(item.due_at) <= currentTime;

    return (
      <AgendaRow
        key={item.id}
        item={item}
        title={name}
        subtitle={joinDetails(type, item.note)}
        timeCaption={formatDuration(item.duration_minutes)}
        isLate={isOpenItem(item) && addMinutes(item.due_at, item.duration_minutes) < currentTime}
        trailingControl={
          isCompletable && (
            <CompleteButton
              label={t('activities.completeLabel', { type, name })}
              onPress={() => followUp.completeActivity(item)}
            />
          )
        }
        onPress={() => followUp.openAgendaItem(item)}
      />
    );
  };

  return <RowGroup>{items.map(renderRow)}</RowGroup>;
};
