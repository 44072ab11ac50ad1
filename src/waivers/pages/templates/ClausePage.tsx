import { Screen } from '@/components';

export const ClausePage = () => <Screen title="Clause" />;
