import { createStore } from 'zustand/vanilla';
import { createQueue } from '@/helpers/queue.helper';
import { perWorkspace, settingsSchema, type Settings, type Workspace } from '@/storage';

const KEY = 'settings';
const DEFAULT_SETTINGS = settingsSchema.parse({});

export const settingsStore = perWorkspace(() => createStore(() => DEFAULT_SETTINGS));
const writes = perWorkspace(createQueue);

export const settingsOf = (workspace: Workspace): Settings => settingsStore(workspace).getState();

const parseSettings = (text: string): Settings => {
  try {
    return settingsSchema.parse(JSON.parse(text));
  } catch {
    // `text` is not a JSON object, so no field can be recovered.
    return DEFAULT_SETTINGS;
  }
};

export const loadSettings = async (workspace: Workspace): Promise<void> => {
  const text = await workspace.services.settings.read(KEY);
  if (text) settingsStore(workspace).setState(parseSettings(text));
};

export const changeSettings = (workspace: Workspace, change: Partial<Settings>): Promise<void> =>
  writes(workspace)(async () => {
    const settings = settingsSchema.parse({ ...settingsOf(workspace), ...change });
    await workspace.services.settings.write(KEY, JSON.stringify(settings));
    settingsStore(workspace).setState(settings);
  });
