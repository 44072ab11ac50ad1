import { Screen } from '@/components';

export const PairPage = () => <Screen title="Pair" />;
