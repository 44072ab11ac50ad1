import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import { newId } from '@/helpers/id.helper';
import { accept } from '@/helpers/input.helper';
import type { Workspace } from '@/storage';
import { updateTemplate, updateTemplates } from '../api/templates.api';
import { STANDARD_TEMPLATE } from '../constants/wording';
import { templateNameSchema, templateWithId } from '../helpers/template.helper';

/** Starts from the template `copyOf`, or else from the standard wording. Gives the new id. */
export const createTemplate = async (
  workspace: Workspace,
  input: { name: string; copyOf?: string }
): Promise<string> => {
  const id = newId();
  await updateTemplates(workspace, templates => {
    if (templates.length >= LIMITS.templates) {
      throw new Refusal(`You can keep up to ${LIMITS.templates} templates. Delete one first.`);
    }
    const { name } = accept(templateNameSchema(templates), input);
    const { clauses } = input.copyOf ? templateWithId(templates, input.copyOf) : STANDARD_TEMPLATE;
    return [...templates, { id, name, clauses }];
  });
  return id;
};

export const renameTemplate = (workspace: Workspace, input: { templateId: string; name: string }) =>
  updateTemplate(workspace, input.templateId, (_template, others) =>
    accept(templateNameSchema(others), input)
  );

export const makeDefaultTemplate = (workspace: Workspace, templateId: string) =>
  updateTemplates(workspace, templates => [
    templateWithId(templates, templateId),
    ...templates.filter(({ id }) => id !== templateId),
  ]);

export const deleteTemplate = (workspace: Workspace, templateId: string) =>
  updateTemplates(workspace, templates => templates.filter(({ id }) => id !== templateId));
