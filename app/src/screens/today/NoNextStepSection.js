import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/common/Avatar';
import { LinkButton } from '../../components/common/LinkButton';
import { ListRow } from '../../components/common/ListRow';
import { RoundButton } from '../../components/common/RoundButton';
import { RowGroup } from '../../components/common/RowGroup';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Section } from '../../components/layout/Section';
import { STATUS_TONES } from '../../constants/prospectAppearance';
import { useFormatters } from '../../hooks/useFormatters';
import { getCustomerName } from '../../utils/getCustomerName';
import { joinDetails } from '../../utils/joinDetails';

const COLLAPSED_PROSPECT_COUNT = 3;

export const NoNextStepSection = ({ day, followUp }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const prospects = isExpanded
    ? day.withoutNextStep
    : day.withoutNextStep.slice(0, COLLAPSED_PROSPECT_COUNT);

  if (day.openCount === 0) {
    const addAction = { label: t('today.add'), onPress: () => navigation.navigate('ProspectForm') };
    return (
      <Section title={t('today.yourProspects')}>
        <EmptyCard
          icon={UserPlus}
          tone="violet"
          message={t('today.noOpenProspects')}
          action={addAction}
        />
      </Section>
    );
  }
  if (prospects.length === 0) return null;

  return (
    <Section title={t('prospects.noNextStep')}>
      <RowGroup>
        {prospects.map(({ id, name, status, last_contacted_at: lastContactedAt }) => (
          <ListRow
            key={id}
            title={getCustomerName(name)}
            subtitle={joinDetails(
              t(`prospectStatuses.${status}`),
              lastContactedAt && t('today.lastContact', { date: formatShortDate(lastContactedAt) }),
            )}
            leading={<Avatar name={getCustomerName(name)} tone={STATUS_TONES[status]} />}
            trailingControl={
              <RoundButton
                icon={CalendarPlus}
                label={t('today.planFor', { name })}
                onPress={() => navigation.navigate('ActivityForm', { prospectId: id })}
              />
            }
            onPress={() => followUp.openProspect(id)}
          />
        ))}
        {prospects.length < day.withoutNextStep.length && (
          <LinkButton label={t('today.showMore')} onPress={() => setIsExpanded(true)} />
        )}
      </RowGroup>
    </Section>
  );
};
