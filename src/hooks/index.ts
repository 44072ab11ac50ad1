export { useAction } from './useAction';
export { useLayout } from './useLayout';
export { OpenItemContext, useOpenItem, useOpenPages, useStack } from './useStack';
export { useWorkspace, WorkspaceContext } from './useWorkspace';
