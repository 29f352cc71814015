import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { EmptyCard } from '../../../components/feedback/EmptyCard';
import { Section } from '../../../components/layout/Section';
import { FlagCard } from './FlagCard';

export const OpenFlagsSection = ({ today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { open_flags: flags = [], open_flag_count: totalCount } = today;
  const action = {
    label: totalCount > flags.length ? t('flags.seeAllCount', { totalCount }) : t('common.seeAll'),
    onPress: () => navigation.navigate('FlagList'),
  };

  return (
    <Section title={t('flags.openFlags')} action={action}>
      {flags.length === 0 && <EmptyCard icon={Flag} tone="success" message={t('flags.noneOpen')} />}
      {flags.map((flag) => (
        <FlagCard key={flag.id} flag={flag} />
      ))}
    </Section>
  );
};
