import { Screen } from '@/components';

export const ChemicalEntryPage = () => <Screen title="ChemicalEntry" />;
