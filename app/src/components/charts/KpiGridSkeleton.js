import times from 'lodash/times';
import { Card } from '../common/Card';
import { Skeleton } from '../feedback/Skeleton';
import { SkeletonBlock } from '../feedback/SkeletonBlock';
import { Column } from '../layout/Column';
import { Grid } from '../layout/Grid';

export const KpiGridSkeleton = ({ cardCount = 4, columnCount = 2 }) => (
  <Skeleton>
    <Grid columnCount={columnCount}>
      {times(cardCount, (index) => (
        <Card key={index}>
          <Column gap="sm">
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="35%" height={18} />
          </Column>
        </Card>
      ))}
    </Grid>
  </Skeleton>
);
