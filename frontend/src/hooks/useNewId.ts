import { useState } from 'react';
import { useServices } from '../contexts/AppContext';

/** The id of the entity that a form will create. It stays the same across attempts, which makes a retry safe. */
export function useNewId(): string {
  const { createId } = useServices();
  const [id] = useState(createId);
  return id;
}
