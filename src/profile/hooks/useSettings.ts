import { useStore } from 'zustand';
import { useWorkspace } from '@/hooks';
import { settingsStore } from '../store/settings.store';

export const useSettings = () => useStore(settingsStore(useWorkspace()));
