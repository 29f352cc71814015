import { ListRow } from '../../components/common/ListRow';
import { getRowName } from './getRowName';

/** A region, dealer or person in a report. Someone who moved out of scope cannot be opened. */
export const DrillDownRow = ({ row, onOpen, ...rowProps }) => {
  const canOpen = row.name !== null;
  return (
    <ListRow
      title={getRowName(row)}
      hasChevron={canOpen}
      onPress={canOpen ? () => onOpen(row) : undefined}
      {...rowProps}
    />
  );
};
