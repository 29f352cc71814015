import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';

export const MeetingCard = ({ heldAt }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, getDayOffset } = useFormatters();
  // A cached Today may be from an earlier day.
  const isHeld = Boolean(heldAt) && getDayOffset(heldAt) === 0;

  return (
    <RowGroup>
      <ListRow
        title={t('meetings.title')}
        subtitle={
          isHeld ? t('meetings.heldAt', { time: formatTime(heldAt) }) : t('meetings.notHeld')
        }
        subtitleColour={isHeld ? 'success' : 'info'}
        leading={
          <IconTile
            icon={isHeld ? ClipboardCheck : ClipboardList}
            tone={isHeld ? 'success' : 'info'}
          />
        }
        hasChevron
        onPress={() => navigation.navigate('Meeting')}
      />
    </RowGroup>
  );
};
