import times from 'lodash/times';
import { useLayout } from '../../hooks/useLayout';
import { Card } from '../common/Card';
import { Skeleton } from '../feedback/Skeleton';
import { SkeletonBlock } from '../feedback/SkeletonBlock';
import { Column } from '../layout/Column';
import { Grid } from '../layout/Grid';

const CARD_COUNT = 4;

export const KpiGridSkeleton = () => (
  <Skeleton>
    <Grid columnCount={useLayout().isWide ? CARD_COUNT : 2}>
      {times(CARD_COUNT, (index) => (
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
