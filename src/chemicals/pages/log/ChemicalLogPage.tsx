import { Screen } from '@/components';

export const ChemicalLogPage = () => <Screen title="ChemicalLog" />;
