import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { i18n } from '../../../locales/i18n';
import { getUserName } from '../../../utils/getUserName';

export const FLAG_APPEARANCE = {
  open: { icon: Flag, tone: 'warning' },
  done: { icon: Check, tone: 'success' },
};

export const getFlagAreaName = (area) =>
  i18n.t(area === 'other' ? 'flags.otherArea' : `metrics.${area}`);

export const getFlagTargetName = (flag) =>
  flag.target_user_id ? getUserName(flag.target_user_name) : flag.dealer_name;
