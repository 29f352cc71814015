import { useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeFieldError } from '../../utils/describeError';
import { AppText } from '../common/AppText';
import { Column } from '../layout/Column';
import { FormScrollContext } from './FormScrollContext';

/**
 * A field's label, control, and error or hint. `error` is react-hook-form's, whose message is a
 * code. A control that cannot take focus passes its field's `ref` as `focusRef`, so that the form
 * scrolls to it when it is the first invalid one.
 */
export const FieldFrame = ({ label, hint, error, focusRef, style, children }) => {
  const viewRef = useRef(null);
  const scrollToView = useContext(FormScrollContext);
  const errorMessage = error && describeFieldError(error.message);

  useImperativeHandle(focusRef, () => ({ focus: () => scrollToView(viewRef.current) }));
  useAnnouncement(errorMessage && `${label}: ${errorMessage}`);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      <Column gap="xs">
        <AppText variant="label">{label}</AppText>
        {children}
        {errorMessage && (
          <AppText role="alert" variant="caption" colour="danger">
            {errorMessage}
          </AppText>
        )}
        {Boolean(hint) && !errorMessage && (
          <AppText variant="caption" colour="secondary">
            {hint}
          </AppText>
        )}
      </Column>
    </View>
  );
};
