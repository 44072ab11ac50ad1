import { Screen } from '@/components';

export const AbsencePage = () => <Screen title="Absence" />;
