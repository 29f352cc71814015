import { useController } from 'react-hook-form';
import { describeFieldError } from '../../utils/describeError';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { Column } from '../layout/Column';

export const SwitchField = ({ control, name, label, hint, leading }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="sm">
      <RowGroup>
        <SwitchRow
          title={label}
          subtitle={hint}
          leading={leading}
          value={field.value}
          onChange={field.onChange}
        />
      </RowGroup>
      <ErrorNotice message={fieldState.error && describeFieldError(fieldState.error.message)} />
    </Column>
  );
};
