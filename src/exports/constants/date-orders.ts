import type { DateOrder } from '@/constants/trade';

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  MDY: 'month/day/year',
  DMY: 'day/month/year',
  YMD: 'year-month-day',
};
