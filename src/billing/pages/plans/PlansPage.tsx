import { Screen } from '@/components';

export const PlansPage = () => <Screen title="Plans" />;
