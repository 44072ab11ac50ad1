export { PLAN_NAMES } from './constants/plans';
export { useEntitlement, useHasPlan } from './hooks/useEntitlement';
