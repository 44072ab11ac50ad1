import { Button, Chip, Row, TabPage } from '@/components';
import { countOf } from '@/helpers/text.helper';
import { useOpenItem, useOpenPages, useTabInput } from '@/hooks';
import { createTemplate } from '../../actions/edit-templates.action';
import { LegalNotice } from '../../components/LegalNotice';
import { WaitingForTemplates } from '../../components/WaitingForTemplates';
import { tallyClauses } from '../../helpers/template.helper';
import { useTemplates } from '../../hooks/useTemplates';
import { TemplateNameSheet } from './ui/TemplateNameSheet';

const setNewName = (newTemplateName: string | null) => useTabInput.setState({ newTemplateName });

export const TemplatesPage = () => {
  const query = useTemplates();
  const templates = query.data;
  const newName = useTabInput(input => input.newTemplateName);
  const openPages = useOpenPages();
  const openItem = useOpenItem();
  const open = (templateId: string) => openPages({ name: 'Template', params: { templateId } });

  return (
    <TabPage
      title="Templates"
      icon="file-document-edit-outline"
      tally={templates && countOf(templates.length, 'template')}>
      {templates ? (
        <>
          {templates.map(({ id, name, clauses }, index) => (
            <Row
              key={id}
              icon="file-sign"
              title={name}
              subtitle={tallyClauses(clauses)}
              highlighted={openItem?.name === 'Template' && openItem.params.templateId === id}
              trailing={index === 0 ? <Chip label="Default" tone="success" /> : undefined}
              onPress={() => open(id)}
            />
          ))}
          <Button
            title="New template"
            icon="plus"
            variant="outline"
            onPress={() => setNewName('')}
          />
          <LegalNotice />
          {newName !== null && (
            <TemplateNameSheet
              title="New template"
              button="Create template"
              hint="It starts with the thirteen standard clauses."
              draft={newName}
              onDraftChange={setNewName}
              others={templates}
              save={(workspace, name) => createTemplate(workspace, { name })}
              onSaved={open}
              onClose={() => setNewName(null)}
            />
          )}
        </>
      ) : (
        <WaitingForTemplates query={query} />
      )}
    </TabPage>
  );
};
