import { View } from 'react-native';
import { useColours } from '../../contexts/ThemeContext';

export const Divider = () => <View style={{ height: 1, backgroundColor: useColours().divider }} />;
