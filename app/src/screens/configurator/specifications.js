import Fuel from 'lucide-react-native/icons/fuel';
import Luggage from 'lucide-react-native/icons/luggage';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';

/** A model's optional specification columns, in display order. */
export const SPECIFICATIONS = [
  { field: 'fuel_type', icon: Fuel },
  { field: 'power_kw', icon: Zap, isNumeric: true },
  { field: 'seat_count', icon: Users, isNumeric: true },
  { field: 'cargo_volume_litres', icon: Luggage, isNumeric: true },
];
