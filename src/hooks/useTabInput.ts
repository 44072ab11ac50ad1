import { create } from 'zustand';

interface TabInput {
  jobSearch: string;
  /** Null while the "New template" sheet is closed. */
  newTemplateName: string | null;
}

const EMPTY_INPUT: TabInput = { jobSearch: '', newTemplateName: null };

/** Text typed on the open tab. Component state would lose it: rotating a tablet remounts the tab. */
export const useTabInput = create<TabInput>(() => EMPTY_INPUT);

export const clearTabInput = (): void => useTabInput.setState(EMPTY_INPUT);
