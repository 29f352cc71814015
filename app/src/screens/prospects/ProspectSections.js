import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { useLayout } from '../../hooks/useLayout';
import { ProspectOutcomeSection } from '../pipeline/ProspectOutcomeSection';
import { ProspectQuotesSection } from '../quotes/ProspectQuotesSection';
import { ProspectCarsSection } from '../stock/ProspectCarsSection';
import { NextStepsSection } from './NextStepsSection';
import { ProspectDetailsSection } from './ProspectDetailsSection';
import { TimelineSection } from './TimelineSection';

export const ProspectSections = ({ query, isEditable, followUp }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const prospect = query.data;
  const timeline = <TimelineSection query={query} isEditable={isEditable} />;
  const details = <ProspectDetailsSection prospect={prospect} isEditable={isEditable} />;

  return (
    <>
      {prospect.sync_state && (
        <Notice
          icon={CloudUpload}
          tone={prospect.sync_state === 'failed' ? 'danger' : 'warning'}
          message={t(`outbox.notices.${prospect.sync_state}`)}
          action={{ label: t('outbox.view'), onPress: () => navigation.navigate('Outbox') }}
        />
      )}
      <TwoColumns
        start={
          <>
            <ProspectOutcomeSection prospect={prospect} />
            <NextStepsSection
              prospect={prospect}
              isLoading={query.isPartial && query.isFetching}
              isEditable={isEditable}
              followUp={followUp}
            />
            {isWide && timeline}
          </>
        }
        end={
          <>
            <ProspectQuotesSection prospect={prospect} />
            {isWide && details}
            <ProspectCarsSection prospect={prospect} />
            {!isWide && timeline}
            {!isWide && details}
          </>
        }
      />
    </>
  );
};
