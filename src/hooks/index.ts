export { useAction } from './useAction';
export { useKeepAwake } from './useKeepAwake';
export { useLayout } from './useLayout';
export { OpenItemContext, useOpenItem, useOpenPages, useStack } from './useStack';
export { clearTabInput, useTabInput } from './useTabInput';
export { useWorkspace, WorkspaceContext } from './useWorkspace';
