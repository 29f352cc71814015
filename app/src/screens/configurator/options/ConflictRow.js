import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';
import { IconLabel } from '../../../components/common/IconLabel';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { joinDetails } from '../../../utils/joinDetails';
import { SwapButton } from './SwapButton';

/** Explains a disabled trim or colour, whose own control has no room for the reason. */
export const ConflictRow = memo(function ConflictRow({ option, conflictText, onSwap }) {
  return (
    <Row>
      <Column flex={1}>
        <IconLabel icon={Ban} label={joinDetails(option.name, conflictText)} />
      </Column>
      <SwapButton option={option} onSwap={onSwap} />
    </Row>
  );
});
