import times from 'lodash/times';
import { Card } from '../common/Card';
import { Skeleton } from '../feedback/Skeleton';
import { SkeletonBlock } from '../feedback/SkeletonBlock';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { TwoColumns } from '../layout/TwoColumns';

const ROW_COUNT = 6;

export const QuoteSkeleton = () => (
  <Skeleton>
    <TwoColumns
      start={<SkeletonBlock height={170} radius="card" />}
      end={
        <Card>
          <Column>
            {times(ROW_COUNT, (index) => (
              <Row key={index} justify="space-between">
                <SkeletonBlock width="45%" />
                <SkeletonBlock width="22%" />
              </Row>
            ))}
          </Column>
        </Card>
      }
    />
  </Skeleton>
);
