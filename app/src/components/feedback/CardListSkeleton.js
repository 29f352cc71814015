import times from 'lodash/times';
import { Card } from '../common/Card';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

const LEADING_SHAPES = {
  avatar: { width: 40, height: 40, radius: 'full' },
  vehicle: { width: 104, height: 60, radius: 'card' },
};

/** `leading` is the shape at the start of each card: "avatar" or "vehicle". */
export const CardListSkeleton = ({ cardCount = 5, leading = 'avatar' }) => (
  <Skeleton>
    {times(cardCount, (index) => (
      <Card key={index}>
        <Row align="flex-start">
          <SkeletonBlock {...LEADING_SHAPES[leading]} />
          <Column gap="sm" flex={1}>
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="70%" />
          </Column>
        </Row>
      </Card>
    ))}
  </Skeleton>
);
