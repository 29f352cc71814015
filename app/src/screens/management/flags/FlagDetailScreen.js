import { canCompleteFlag } from '@showlane/domain/management/canCompleteFlag';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { DashboardSkeleton } from '../../../components/feedback/DashboardSkeleton';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { useCurrentUser } from '../../../contexts/AuthContext';
import { useFlag, useFlagCompletion } from '../../../hooks/useFlags';
import { getQueryRecord } from '../../../utils/getQueryRecord';
import { FLAG_APPEARANCE, getFlagAreaName, getFlagTargetName } from './flagAppearance';
import { FlagDetails } from './FlagDetails';

const FlagHero = ({ flag }) => {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <AppText role="heading" variant="title">
        {getFlagAreaName(flag.area)}
      </AppText>
      <Row gap="sm">
        <Badge label={t(`flags.states.${flag.state}`)} tone={FLAG_APPEARANCE[flag.state].tone} />
        <Column flex={1}>
          <AppText colour="secondary">{getFlagTargetName(flag)}</AppText>
        </Column>
      </Row>
    </Column>
  );
};

const FlagActionBar = ({ flag }) => {
  const { t } = useTranslation();
  const { isSaving, toggleCompletion } = useFlagCompletion(flag);
  const buttonProps =
    flag.state === 'done'
      ? { icon: RotateCcw, label: t('flags.reopen'), variant: 'secondary' }
      : { icon: Check, label: t('flags.markDone') };

  return (
    <ActionBar>
      <AppButton {...buttonProps} isBusy={isSaving} onPress={toggleCompletion} />
    </ActionBar>
  );
};

export const FlagDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useFlag(route.params.flagId);
  const flag = getQueryRecord(query);

  return (
    <ScrollScreen
      title={t('flags.detailTitle')}
      offlineBehaviour="blocked"
      hero={flag && <FlagHero flag={flag} />}
      footer={flag && canCompleteFlag(user, flag) && <FlagActionBar flag={flag} />}
      onRefresh={query.refetch}
    >
      {flag ? (
        <FlagDetails flag={flag} />
      ) : (
        <QueryFallback query={query} skeleton={<DashboardSkeleton />} />
      )}
    </ScrollScreen>
  );
};
