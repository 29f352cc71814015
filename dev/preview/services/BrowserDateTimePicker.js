import { AppButton } from '@showlane/app/src/components/common/AppButton';
import { Sheet } from '@showlane/app/src/components/layout/Sheet';
import { FONTS, RADIUS, SPACING, SURFACE_COLOURS } from '@showlane/app/src/constants/theme';
import { getLocalDate, getLocalTime, toInstant } from '@showlane/domain/common/dates';
import { useState } from 'react';

const INPUT_STYLE = {
  font: `16px ${FONTS.regular}`,
  padding: SPACING.md,
  border: `1px solid ${SURFACE_COLOURS.light.border}`,
  borderRadius: RADIUS.card,
};

export const BrowserDateTimePicker = ({ mode, title, value, timeZone, onConfirm, onDismiss }) => {
  const [parts, setParts] = useState({
    date: getLocalDate(value, timeZone),
    time: getLocalTime(value, timeZone),
  });

  const doneButton = (
    <AppButton
      label="Done"
      isDisabled={!parts[mode]}
      onPress={() => onConfirm(toInstant(parts.date, parts.time, timeZone))}
    />
  );

  return (
    <Sheet title={title} footer={doneButton} onClose={onDismiss}>
      <input
        type={mode}
        aria-label="Picker value"
        defaultValue={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
};
