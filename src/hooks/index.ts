export { useAction } from './useAction';
export { useDoubleTapWindow } from './useDoubleTapWindow';
export { useLayout } from './useLayout';
export { OpenItemContext, useOpenItem, useOpenPages, useStack } from './useStack';
export { useWorkspace, WorkspaceContext } from './useWorkspace';
