import { Switch } from 'react-native-paper';
import { useColours } from '../../contexts/ThemeContext';
import { ListRow } from './ListRow';

export const SwitchRow = ({ title, value, onChange, ...rowProps }) => {
  const { accent } = useColours();
  return (
    <ListRow
      title={title}
      trailingControl={
        <Switch aria-label={title} color={accent} value={value} onValueChange={onChange} />
      }
      {...rowProps}
    />
  );
};
