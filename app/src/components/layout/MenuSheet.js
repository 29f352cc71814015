import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from './Sheet';

/** A Sheet of actions, each `{ icon, label, description, tone, onPress }`. Choosing one closes it. */
export const MenuSheet = ({ items, onClose, ...sheetProps }) => (
  <Sheet onClose={onClose} {...sheetProps}>
    <RowGroup>
      {items.map(({ icon, label, description, tone, onPress }) => (
        <ListRow
          key={label}
          title={label}
          titleColour={tone === 'danger' ? 'danger' : 'text'}
          subtitle={description}
          leading={<IconTile icon={icon} tone={tone} />}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </RowGroup>
  </Sheet>
);
