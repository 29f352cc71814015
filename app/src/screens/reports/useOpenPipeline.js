import { useNavigation } from '@react-navigation/native';
import { getUserName } from '../../utils/getUserName';

/** Returns `openPipeline(person)`, for a report's row or subject. */
export function useOpenPipeline() {
  const navigation = useNavigation();
  return ({ id, name }) =>
    navigation.push('OwnerPipeline', { ownerId: id, ownerName: getUserName(name) });
}
