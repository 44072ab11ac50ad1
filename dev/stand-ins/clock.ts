// The phone's clock needs nothing native.
export { clock } from '@/lib/clock/clock.module';
