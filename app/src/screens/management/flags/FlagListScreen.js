import { FLAG_STATES } from '@showlane/domain/management/flagSchemas';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../../components/common/RoundButton';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { usePermission } from '../../../contexts/AuthContext';
import { useFlagList } from '../../../hooks/useFlags';
import { translateOptions } from '../../../utils/translateOptions';
import { FlagCard } from './FlagCard';

export const FlagListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const canRaiseFlags = usePermission('raiseFlags');
  const [state, setState] = useState('open');
  const query = useFlagList(state);

  const stateOptions = translateOptions(FLAG_STATES, 'flags.states');
  const raiseAction = canRaiseFlags && {
    icon: Plus,
    label: t('flags.raise'),
    onPress: () => navigation.navigate('FlagForm'),
  };

  return (
    <Screen
      title={t('flags.title')}
      offlineBehaviour="blocked"
      actions={raiseAction && <RoundButton variant="accent" {...raiseAction} />}
      hero={<SegmentedControl options={stateOptions} value={state} onChange={setState} />}
    >
      <PagedList
        query={query}
        renderItem={(flag) => <FlagCard flag={flag} />}
        emptyState={
          <EmptyState
            icon={Flag}
            title={t(`flags.empty.${state}.title`)}
            message={t(`flags.empty.${state}.message`)}
            action={state === 'open' && raiseAction}
          />
        }
      />
    </Screen>
  );
};
