export { useTemplates } from './hooks/useTemplates';
export { WaitingForTemplates } from './components/WaitingForTemplates';
