import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/helpers/errors.helper';
import { newId } from '@/helpers/id.helper';
import { accept } from '@/helpers/input.helper';
import type { Clause, Workspace } from '@/storage';
import { updateTemplate } from '../api/templates.api';
import { clauseFormSchema, standardClause, type ClauseForm } from '../helpers/template.helper';

interface OfClause {
  templateId: string;
  clauseKey: string;
}

const changeClause = (
  workspace: Workspace,
  { templateId, clauseKey }: OfClause,
  change: Partial<Clause>
) =>
  updateTemplate(workspace, templateId, ({ clauses }) => {
    if (!clauses.some(({ key }) => key === clauseKey)) {
      throw new Refusal('This clause no longer exists.');
    }
    return { clauses: clauses.map(one => (one.key === clauseKey ? { ...one, ...change } : one)) };
  });

/** Without a `clauseKey`, adds a clause of the contractor's own at the end. */
export const saveClause = async (
  workspace: Workspace,
  { templateId, clauseKey, ...input }: { templateId: string; clauseKey?: string } & ClauseForm
) => {
  const clause = accept(clauseFormSchema, input);
  if (clauseKey) return changeClause(workspace, { templateId, clauseKey }, clause);
  return updateTemplate(workspace, templateId, ({ clauses }) => {
    if (clauses.length >= LIMITS.clausesPerTemplate) {
      throw new Refusal(`A template holds up to ${LIMITS.clausesPerTemplate} clauses.`);
    }
    return { clauses: [...clauses, { key: `own-${newId().slice(0, 8)}`, ...clause }] };
  });
};

export const switchClause = (workspace: Workspace, input: OfClause & { enabled: boolean }) =>
  changeClause(workspace, input, { enabled: input.enabled });

export const resetClause = async (workspace: Workspace, input: OfClause) => {
  const standard = standardClause(input.clauseKey);
  if (!standard) throw new Refusal('A clause of your own has no default wording.');
  return changeClause(workspace, input, standard);
};

export const deleteClause = async (workspace: Workspace, { templateId, clauseKey }: OfClause) => {
  if (standardClause(clauseKey)) {
    throw new Refusal('A standard clause can be switched off, but not deleted.');
  }
  return updateTemplate(workspace, templateId, ({ clauses }) => ({
    clauses: clauses.filter(({ key }) => key !== clauseKey),
  }));
};
