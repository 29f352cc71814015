import { getCustomerName } from '../../utils/getCustomerName';
import { getUserName } from '../../utils/getUserName';

export const getSubjectName = ({ subject_kind: kind, subject_name: name }) =>
  kind === 'user' ? getUserName(name) : getCustomerName(name);
