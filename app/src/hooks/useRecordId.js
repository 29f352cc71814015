import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Returns one new id for the life of a form, so that a repeated save cannot create two records. */
export function useRecordId() {
  const { generateId } = useServices();
  const [recordId] = useState(generateId);
  return recordId;
}
