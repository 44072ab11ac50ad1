import { Refusal } from '@/helpers/errors.helper';
import {
  perWorkspace,
  templatesSchema,
  workspaceDocument,
  type DocumentSpec,
  type Template,
  type Templates,
  type Workspace,
} from '@/storage';
import { STANDARD_TEMPLATE } from '../constants/wording';
import { templateWithId } from '../helpers/template.helper';

export const TEMPLATES_KEY = ['templates'];

const SEED: Templates = [STANDARD_TEMPLATE];

export const templatesSpec = (dataFolder: string): DocumentSpec<Templates> => ({
  folder: `${dataFolder}/templates`,
  name: 'templates',
  title: 'your waiver templates',
  schema: templatesSchema,
});

const templatesDocument = perWorkspace(workspace =>
  workspaceDocument(workspace, TEMPLATES_KEY, templatesSpec(workspace.dataFolder))
);

/** The first is the default. The document does not exist until a template is changed. */
export const readTemplates = async (workspace: Workspace): Promise<Templates> =>
  (await templatesDocument(workspace).read()) ?? SEED;

export const updateTemplates = (
  workspace: Workspace,
  change: (templates: Templates) => Template[]
): Promise<Templates> =>
  templatesDocument(workspace).update(templates => {
    const [first, ...rest] = change(templates ?? SEED);
    if (!first) throw new Refusal('The last template can’t be deleted.');
    return [first, ...rest];
  });

export const updateTemplate = (
  workspace: Workspace,
  templateId: string,
  change: (template: Template, others: Template[]) => Partial<Template>
): Promise<Templates> =>
  updateTemplates(workspace, templates => {
    const template = templateWithId(templates, templateId);
    const others = templates.filter(other => other !== template);
    return templates.map(one => (one === template ? { ...one, ...change(one, others) } : one));
  });

/** The way out when the templates cannot be read. The damaged files are kept. */
export const restartTemplates = async (workspace: Workspace): Promise<Templates> => {
  const document = templatesDocument(workspace);
  await document.read().catch(() => document.setAside());
  return updateTemplates(workspace, templates => templates);
};
