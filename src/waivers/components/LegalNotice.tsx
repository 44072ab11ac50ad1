import { Banner } from '@/components';

/** For the contractor, wherever wording is chosen or written. */
export const LegalNotice = () => (
  <Banner
    tone="info"
    icon="scale-balance"
    title="Not legal advice"
    message="This wording is a starting point. Have a lawyer in your state review it."
  />
);
