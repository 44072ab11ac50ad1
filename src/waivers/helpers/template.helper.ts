import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { SERVICES, STOP_NAMES, type Service } from '@/constants/trade';
import { Refusal } from '@/helpers/errors.helper';
import { countOf, fold, typedText } from '@/helpers/text.helper';
import type { Clause, Template, Templates } from '@/storage';
import { STANDARD_CLAUSES } from '../constants/wording';

export const templateWithId = (templates: Templates, templateId: string): Template => {
  const template = templates.find(({ id }) => id === templateId);
  if (!template) throw new Refusal('This template no longer exists.');
  return template;
};

/** A job whose template is gone uses the default. */
export const templateOrDefault = (templates: Templates, templateId?: string): Template =>
  templates.find(({ id }) => id === templateId) ?? templates[0];

/** The clauses that bear on any of these services, each on or off as it is for this job. */
export const clausesFor = (
  template: Template,
  services: Service[],
  overrides: Record<string, boolean> = {}
): Clause[] =>
  template.clauses
    .filter(clause => clause.services.some(service => services.includes(service)))
    .map(clause => ({ ...clause, enabled: overrides[clause.key] ?? clause.enabled }));

/** Undefined for a clause of the contractor's own. */
export const standardClause = (clauseKey: string): Clause | undefined =>
  STANDARD_CLAUSES.find(({ key }) => key === clauseKey);

const isTaken = (name: string, others: Template[]) =>
  others.some(other => fold(other.name) === fold(name));

export const templateNameSchema = (others: Template[]) =>
  z.object({
    name: typedText(LIMITS.label)
      .min(1, 'Enter a name for the template.')
      .refine(name => !isTaken(name, others), 'Another template has this name.'),
  });

/** `Standard waiver copy`, then `Standard waiver copy 2`. */
export const nameForCopy = (name: string, templates: Template[]): string => {
  for (let n = 1; ; n++) {
    const suffix = n === 1 ? ' copy' : ` copy ${n}`;
    const candidate = name.slice(0, LIMITS.label - suffix.length) + suffix;
    if (!isTaken(candidate, templates)) return candidate;
  }
};

export const clauseFormSchema = z.object({
  title: typedText(LIMITS.label).min(1, 'Enter a title.'),
  body: typedText(LIMITS.clauseBody, { multiline: true }).min(1, 'Enter the wording.'),
  services: z
    .array(z.enum(SERVICES))
    .overwrite(chosen => SERVICES.filter(service => chosen.includes(service)))
    .min(1, 'Choose at least one service.'),
  enabled: z.boolean(),
});
export type ClauseForm = z.infer<typeof clauseFormSchema>;

/** `12 of 13 clauses on` */
export const tallyClauses = (clauses: Clause[]): string =>
  `${clauses.filter(clause => clause.enabled).length} of ${countOf(clauses.length, 'clause')} on`;

export const nameServices = (services: Service[]): string =>
  services.map(service => STOP_NAMES[service]).join(', ');

export const describeServices = (services: Service[]): string => {
  const [left, ...moreLeft] = SERVICES.filter(service => !services.includes(service));
  if (!left) return 'All services';
  if (moreLeft.length === 0) return `All services but ${STOP_NAMES[left]}`;
  return nameServices(services);
};
