import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../components/common/Card';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../components/feedback/SkeletonBlock';
import { Column } from '../../components/layout/Column';
import { Grid } from '../../components/layout/Grid';
import { PagedList } from '../../components/layout/PagedList';
import { useLayout } from '../../hooks/useLayout';
import { UsedCarCard } from './UsedCarCard';

const MIN_COLUMN_WIDTH = 160;
const MAX_COLUMN_COUNT = 3;
const SKELETON_ROW_COUNT = 3;

const GridSkeleton = ({ columnCount }) => (
  <Skeleton>
    <Grid columnCount={columnCount}>
      {times(columnCount * SKELETON_ROW_COUNT, (index) => (
        <Card key={index}>
          <Column gap="sm">
            <SkeletonBlock height={84} radius="card" />
            <SkeletonBlock width="80%" height={16} />
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="45%" height={16} />
          </Column>
        </Card>
      ))}
    </Grid>
  </Skeleton>
);

/** The cars of a useUsedCarList `query`, in as many columns as fit. */
export const UsedCarGrid = ({ query, header, emptyState, selectedId, onCarPress }) => {
  const { paneWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(paneWidth / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = clamp(fittingCount, 1, MAX_COLUMN_COUNT);
  const skeleton = <GridSkeleton columnCount={columnCount} />;

  return (
    <PagedList
      query={query}
      columnCount={columnCount}
      header={header}
      skeleton={skeleton}
      emptyState={query.isPlaceholderData ? skeleton : emptyState}
      renderItem={(car) => (
        <UsedCarCard car={car} isSelected={car.id === selectedId} onPress={() => onCarPress(car)} />
      )}
    />
  );
};
