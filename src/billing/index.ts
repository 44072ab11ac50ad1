export { followPlan } from './actions/plan.action';
export { hasPlan } from './api/entitlement.api';
export { WATERMARK } from './helpers/entitlement.helper';
