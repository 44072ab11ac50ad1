import { Screen } from '@/components';

export const WalkAroundPage = () => <Screen title="WalkAround" />;
