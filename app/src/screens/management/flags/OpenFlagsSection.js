import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowSection } from '../../../components/layout/RowSection';
import { FLAG_APPEARANCE, getFlagAreaName, getFlagTargetName } from './flagAppearance';
import { FlagDateLabel } from './FlagDateLabel';

export const OpenFlagsSection = ({ today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { open_flags: flags = [], open_flag_count: totalCount } = today;
  const action = {
    label: totalCount > flags.length ? t('flags.seeAllCount', { totalCount }) : t('common.seeAll'),
    onPress: () => navigation.navigate('FlagList'),
  };

  return (
    <RowSection
      title={t('flags.openFlags')}
      action={action}
      emptyState={{ icon: Flag, tone: 'success', message: t('flags.noneOpen') }}
    >
      {flags.map((flag) => (
        <ListRow
          key={flag.id}
          title={getFlagTargetName(flag)}
          subtitle={getFlagAreaName(flag.area)}
          subtitleColour="warning"
          leading={<IconTile {...FLAG_APPEARANCE.open} />}
          hasChevron
          onPress={() => navigation.navigate('FlagDetail', { flagId: flag.id })}
        >
          <FlagDateLabel flag={flag} />
        </ListRow>
      ))}
    </RowSection>
  );
};
