import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/common/ActionTile';
import { Row } from '../../components/layout/Row';
import { usePermission } from '../../contexts/AuthContext';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useReopenProspect } from '../../hooks/usePipeline';
import { buildHandoverParams, hasHandover } from '../sales/handover';

// Consent is left out: it starts unticked on every new enquiry.
const REUSED_FIELDS = ['name', 'phone', 'email', 'postal_address'];

export const ClosedProspectActions = ({ prospect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReopen = usePermission('manageProspects');
  const confirmReopen = useConfirmedMutation(useReopenProspect(prospect.id));

  const handleReopenPress = () =>
    confirmReopen({
      question: {
        title: t('reopen.title', { name: prospect.name }),
        message: t(`reopen.messages.${prospect.status}`, {
          status: t(`prospectStatuses.${prospect.last_open_status ?? 'new'}`),
        }),
        confirmLabel: t(`reopen.confirmLabels.${prospect.status}`),
        isDestructive: prospect.status === 'won',
      },
      successMessage: t('reopen.saved'),
    });

  const handleNewEnquiryPress = () =>
    navigation.navigate('ProspectForm', {
      sourceProspectId: prospect.id,
      initialValues: pickBy(pick(prospect, REUSED_FIELDS)),
    });

  const tiles = [
    prospect.sale &&
      !hasHandover(prospect) && {
        icon: CalendarPlus,
        label: t('sales.bookHandover'),
        onPress: () => navigation.navigate('ActivityForm', buildHandoverParams(prospect.sale)),
      },
    !prospect.deletion_requested_at && {
      icon: UserPlus,
      label: t('pipeline.newEnquiry'),
      onPress: handleNewEnquiryPress,
    },
    canReopen && { icon: RotateCcw, label: t('reopen.action'), onPress: handleReopenPress },
  ].filter(Boolean);
  if (tiles.length === 0) return null;

  return (
    <Row gap="sm" align="stretch">
      {tiles.map((tile) => (
        <ActionTile key={tile.label} {...tile} />
      ))}
    </Row>
  );
};
