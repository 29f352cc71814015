import Check from 'lucide-react-native/icons/check';
import { AppIcon } from './AppIcon';
import { ListRow } from './ListRow';

/** A ListRow that is one of several choices. */
export const OptionRow = ({ isSelected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={isSelected && <AppIcon icon={Check} size="large" colour="accentText" />}
    {...rowProps}
  />
);
