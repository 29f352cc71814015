import { useNavigation } from '@react-navigation/native';
import { isOpenItem, isTestDrive } from '@showlane/domain/activities/agendaItemState';
import { isOpenStatus } from '@showlane/domain/prospects/prospectStatus';
import upperFirst from 'lodash/upperFirst';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { AgendaRow } from '../../components/activities/AgendaRow';
import { CompleteButton } from '../../components/common/CompleteButton';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { CardListSkeleton } from '../../components/feedback/CardListSkeleton';
import { Section } from '../../components/layout/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';

const SuggestedSteps = ({ prospect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { prospectId: prospect.id };

  return (
    <RowGroup>
      {prospect.status !== 'quoted' && (
        <ListRow
          title={t('prospects.suggestConfigure')}
          subtitle={t('prospects.suggestConfigureHint')}
          leading={<IconTile icon={Palette} tone="warning" />}
          hasChevron
          onPress={() => navigation.navigate('ModelPicker', params)}
        />
      )}
      <ListRow
        title={t('prospects.suggestActivity')}
        subtitle={t('prospects.suggestActivityHint')}
        leading={<IconTile icon={CalendarPlus} tone="info" />}
        hasChevron
        onPress={() => navigation.navigate('ActivityForm', params)}
      />
    </RowGroup>
  );
};

const PlannedStepRow = ({ item, isEditable, followUp }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDayOffset, formatShortDate } = useFormatters();
  const dayOffset = getDayOffset(item.due_at);
  const type = t(`activityTypes.${item.type}`);

  const activityProps = isEditable && {
    onPress: () =>
      navigation.navigate('ActivityForm', { prospectId: item.prospect_id, activityId: item.id }),
    trailingControl: (
      <CompleteButton
        label={t('activities.completeLabel', { type, name: item.prospect_name })}
        onPress={() => followUp.completeActivity(item)}
      />
    ),
  };

  return (
    <AgendaRow
      item={item}
      title={type}
      subtitle={joinDetails(
        item.no_answer_count > 0 && t('activities.noAnswerCount', { count: item.no_answer_count }),
        item.note,
      )}
      timeCaption={dayOffset === 0 ? upperFirst(t('time.today')) : formatShortDate(item.due_at)}
      isLate={dayOffset < 0}
      {...(isTestDrive(item) ? { onPress: () => followUp.openAgendaItem(item) } : activityProps)}
    />
  );
};

export const NextStepsSection = ({ prospect, isLoading, isEditable, followUp }) => {
  const { t } = useTranslation();
  const openItems = prospect.agenda_items.filter(isOpenItem);

  if (openItems.length > 0) {
    return (
      <Section title={t('prospects.nextStep')}>
        <RowGroup>
          {openItems.map((item) => (
            <PlannedStepRow key={item.id} item={item} isEditable={isEditable} followUp={followUp} />
          ))}
        </RowGroup>
      </Section>
    );
  }

  // A list row that stands in for the detail has only the type and time of a step beyond this week.
  if (prospect.next_step) {
    return (
      <Section title={t('prospects.nextStep')}>
        <RowGroup>
          <PlannedStepRow item={prospect.next_step} isEditable={false} followUp={followUp} />
        </RowGroup>
      </Section>
    );
  }
  if (!isEditable || !isOpenStatus(prospect.status)) return null;
  return (
    <Section title={t('prospects.nextStep')}>
      {isLoading ? <CardListSkeleton cardCount={1} /> : <SuggestedSteps prospect={prospect} />}
    </Section>
  );
};
