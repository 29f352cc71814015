import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import Store from 'lucide-react-native/icons/store';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';

const DONE_APPEARANCE = { icon: Check, tone: 'success' };

const listSteps = (today) => [
  { name: 'dealers', icon: Store, routeName: 'NetworkTab', isDone: today.dealer_count > 0 },
  { name: 'users', icon: UserPlus, routeName: 'UsersTab', isDone: today.user_count > 1 },
  { name: 'models', icon: Car, routeName: 'ReferenceData', isDone: today.model_count > 0 },
];

/** What a new deployment needs before its first quote. Hidden once every step is done. */
export const SetupSection = ({ today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = listSteps(today);
  if (steps.every(({ isDone }) => isDone)) return null;

  return (
    <Section title={t('adminToday.setup.title')}>
      <RowGroup>
        {steps.map(({ name, icon, routeName, isDone }) => (
          <ListRow
            key={name}
            title={t(`adminToday.setup.${name}.title`)}
            subtitle={t(isDone ? 'common.done' : `adminToday.setup.${name}.description`)}
            leading={<IconTile {...(isDone ? DONE_APPEARANCE : { icon, tone: 'info' })} />}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};
