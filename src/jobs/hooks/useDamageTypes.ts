import { useQuery } from '@tanstack/react-query';
import { useWorkspace } from '@/hooks';
import { DAMAGE_TYPES_KEY, readDamageTypes } from '../api/damage-types.api';

export const useDamageTypes = () => {
  const workspace = useWorkspace();
  return useQuery({ queryKey: DAMAGE_TYPES_KEY, queryFn: () => readDamageTypes(workspace) });
};
