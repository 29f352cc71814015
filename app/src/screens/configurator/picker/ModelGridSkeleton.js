import times from 'lodash/times';
import { Card } from '../../../components/common/Card';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../../components/feedback/SkeletonBlock';
import { Column } from '../../../components/layout/Column';
import { Grid } from '../../../components/layout/Grid';

const CARD_COUNT = 6;

export const ModelGridSkeleton = ({ columnCount }) => (
  <Skeleton>
    <Grid columnCount={columnCount}>
      {times(CARD_COUNT, (index) => (
        <Card key={index}>
          <Column gap="sm">
            <SkeletonBlock height={96} />
            <SkeletonBlock width="50%" height={16} />
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="65%" height={16} />
          </Column>
        </Card>
      ))}
    </Grid>
  </Skeleton>
);
