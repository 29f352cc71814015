import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/common/AppButton';
import { RoundButton } from '../../components/common/RoundButton';
import { DashboardSkeleton } from '../../components/feedback/DashboardSkeleton';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { usePermission } from '../../contexts/AuthContext';
import { PaneContext } from '../../contexts/PaneContext';
import { useFollowUp } from '../../hooks/useFollowUp';
import { useLayout } from '../../hooks/useLayout';
import { useProspect } from '../../hooks/useProspect';
import { getCustomerName } from '../../utils/getCustomerName';
import { getQueryRecord } from '../../utils/getQueryRecord';
import { ProspectMenu } from '../pipeline/ProspectMenu';
import { ProspectHero } from './ProspectHero';
import { ProspectSections } from './ProspectSections';

export const ProspectDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { prospectId } = route.params;
  const { isBesideList } = useContext(PaneContext);
  const { isShort } = useLayout();
  const canWrite = usePermission('writeProspects');
  const followUp = useFollowUp();
  const query = useProspect(prospectId);
  const prospect = getQueryRecord(query);

  if (!prospect) {
    return (
      <ScrollScreen title={t('prospects.prospect')}>
        <QueryFallback query={query} skeleton={<DashboardSkeleton />} />
      </ScrollScreen>
    );
  }

  const name = getCustomerName(prospect.name);
  const isEditable = canWrite && !prospect.erased_at && !prospect.duplicate_of_id;
  const isNameInHeader = isBesideList || isShort;
  const handleContact = (type) => followUp.contactProspect(prospect, type, prospect.agenda_items);

  const actions = (
    <>
      {isEditable && prospect.phone && (
        <RoundButton
          icon={MessageSquare}
          label={t('prospects.sendText')}
          onPress={() => handleContact('sms')}
        />
      )}
      {isEditable && prospect.email && (
        <RoundButton
          icon={Mail}
          label={t('prospects.sendEmail')}
          onPress={() => handleContact('email')}
        />
      )}
      <ProspectMenu prospect={prospect} />
    </>
  );

  const footer = isEditable && (
    <ActionBar>
      {prospect.phone && (
        <AppButton
          icon={Phone}
          label={t('activityTypes.call')}
          variant="secondary"
          onPress={() => handleContact('call')}
        />
      )}
      <AppButton
        icon={CalendarPlus}
        label={t('activities.addActivity')}
        onPress={() => navigation.navigate('ActivityForm', { prospectId })}
      />
    </ActionBar>
  );

  return (
    <ScrollScreen
      title={isNameInHeader && name}
      scrolledTitle={name}
      actions={actions}
      hero={<ProspectHero prospect={prospect} hasName={!isNameInHeader} />}
      footer={footer}
      onRefresh={query.refetch}
    >
      <ProspectSections query={query} isEditable={isEditable} followUp={followUp} />
      {followUp.followUpSheet}
    </ScrollScreen>
  );
};
