import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AppIcon } from './AppIcon';
import { ListRow } from './ListRow';

/** A ListRow that is one of several choices. */
export const OptionRow = ({ isSelected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={
      <AppIcon
        icon={isSelected ? CircleCheck : Circle}
        size="large"
        colour={isSelected ? 'accentText' : 'border'}
      />
    }
    {...rowProps}
  />
);
