export { useTemplates } from './hooks/useTemplates';
