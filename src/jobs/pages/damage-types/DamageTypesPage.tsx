import { Screen } from '@/components';

export const DamageTypesPage = () => <Screen title="DamageTypes" />;
