import Building2 from 'lucide-react-native/icons/building-2';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const ROLE_TONES = {
  sales: 'info',
  used_sales: 'teal',
  manager: 'violet',
  director: 'warning',
  admin: 'success',
};

export const LEVEL_APPEARANCE = {
  national: { icon: Building2, tone: 'violet' },
  region: { icon: MapPinned, tone: 'teal' },
  dealer: { icon: Store, tone: 'info' },
};

export const IMPORT_STATE_APPEARANCE = {
  queued: { icon: Hourglass, tone: 'warning' },
  succeeded: { icon: CircleCheck, tone: 'success' },
  failed: { icon: TriangleAlert, tone: 'danger' },
};
