import { createContext, useContext } from 'react';
import type { Workspace } from '@/storage';

export const WorkspaceContext = createContext<Workspace | null>(null);

export const useWorkspace = (): Workspace => {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('The data folder is not open yet.');
  return workspace;
};
