import { createStore } from 'zustand/vanilla';
import { createQueue } from '@/helpers/queue.helper';
import { perWorkspace, settingsSchema, type Settings, type Workspace } from '@/storage';

const KEY = 'settings';

export const settingsStore = perWorkspace(() => createStore(() => settingsSchema.parse({})));
const writes = perWorkspace(createQueue);

export const settingsOf = (workspace: Workspace): Settings => settingsStore(workspace).getState();

export const loadSettings = async (workspace: Workspace): Promise<void> => {
  const text = await workspace.services.settings.read(KEY);
  if (text) settingsStore(workspace).setState(settingsSchema.parse(JSON.parse(text)));
};

export const changeSettings = (workspace: Workspace, change: Partial<Settings>): Promise<void> =>
  writes(workspace)(async () => {
    const settings = settingsSchema.parse({ ...settingsOf(workspace), ...change });
    await workspace.services.settings.write(KEY, JSON.stringify(settings));
    settingsStore(workspace).setState(settings);
  });
