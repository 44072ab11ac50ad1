export { useShareWaiverCopy } from './hooks/useShareWaiverCopy';
