import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../components/common/AppButton';
import { usePermission } from '../../../contexts/AuthContext';

const TARGET_PARAM_BY_LEVEL = { dealer: 'targetOrgId', user: 'targetUserId' };

/** Shows only to a director, and only for a dealer or a person who still works there. */
export const RaiseFlagButton = ({ subject, weakest }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRaiseFlags = usePermission('raiseFlags');
  const targetParam = TARGET_PARAM_BY_LEVEL[subject.level];
  if (!canRaiseFlags || !targetParam || subject.active === false) return null;

  return (
    <AppButton
      icon={Flag}
      label={t('flags.raise')}
      variant={weakest?.is_behind ? 'primary' : 'secondary'}
      onPress={() =>
        navigation.navigate('FlagForm', {
          [targetParam]: subject.id,
          targetName: subject.name,
          area: weakest?.metric,
        })
      }
    />
  );
};
