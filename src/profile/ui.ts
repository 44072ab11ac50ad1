export { useProfile } from './hooks/useProfile';
export { useSettings } from './hooks/useSettings';
