import type { Workspace } from '@/storage';
import { renderPair } from './render-pair.action';

export const sharePair = async (
  workspace: Workspace,
  pair: { jobId: string; beforeId: string }
): Promise<void> => {
  const path = await renderPair(workspace, pair);
  await workspace.services.share.share([{ path, mimeType: 'image/jpeg' }]);
};
