import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { ELEVATIONS, SERVICES, SURFACES, type Service } from '@/constants/trade';
import { newId } from '@/helpers/id.helper';
import { typedText } from '@/helpers/text.helper';
import { idSchema, type Stop } from '@/storage';

/** Some of `all`, kept in its order whatever the order of the taps. */
const someOf = <Value extends string>(all: readonly Value[]) =>
  z.array(z.enum(all)).overwrite(chosen => all.filter(value => chosen.includes(value)));

export const jobDetailsSchema = z.object({
  customerName: typedText(LIMITS.name).min(1, 'Enter the customer’s name.'),
  site: typedText(LIMITS.site).min(1, 'Enter the site address.'),
  services: someOf(SERVICES).min(1, 'Choose at least one service.'),
  surfaces: someOf(SURFACES),
  templateId: idSchema,
});
export type JobDetails = z.infer<typeof jobDetailsSchema>;

/** The four elevations and a stop for each service, keeping those that the job already has. */
export const stopsFor = (services: Service[], current: Stop[] = []): Stop[] =>
  [...ELEVATIONS, ...services].map(
    (kind, order) =>
      current.find(stop => stop.kind === kind) ?? {
        id: newId(),
        kind,
        order,
        state: 'missing',
        noAccess: null,
      }
  );
