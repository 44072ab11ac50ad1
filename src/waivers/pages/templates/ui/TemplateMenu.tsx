import { useState } from 'react';
import { ask, inform, Menu, toast } from '@/components';
import { useAction, useStack } from '@/hooks';
import {
  createTemplate,
  deleteTemplate,
  renameTemplate,
} from '../../../actions/edit-templates.action';
import { nameForCopy } from '../../../helpers/template.helper';
import { TemplateNameSheet } from './TemplateNameSheet';
import type { TemplateProps } from './withTemplate';

export const TemplateMenu = ({ template, templates }: TemplateProps) => {
  const stack = useStack();
  const [sheet, setSheet] = useState<'rename' | 'duplicate' | null>(null);
  const templateId = template.id;
  const others = templates.filter(({ id }) => id !== templateId);
  const remove = useAction(deleteTemplate, {
    onSuccess: () => {
      stack.goBack();
      toast('success', 'Template deleted');
    },
  });

  const askToDelete = async () => {
    const [heir] = others;
    if (!heir) {
      return inform({
        title: 'The last template can’t be deleted',
        message: 'Every waiver starts from a template. Create another one first.',
      });
    }
    const yes = await ask({
      title: `Delete “${template.name}”?`,
      message: `Jobs that use it will use “${heir.name}” instead. Waivers already started or signed keep their wording.`,
      yes: 'Delete template',
      danger: true,
    });
    if (yes) remove.mutate(templateId);
  };

  return (
    <>
      <Menu
        title={template.name}
        items={[
          { title: 'Rename', icon: 'pencil-outline', onPress: () => setSheet('rename') },
          { title: 'Duplicate', icon: 'content-copy', onPress: () => setSheet('duplicate') },
          { title: 'Delete', icon: 'trash-can-outline', danger: true, onPress: askToDelete },
        ]}
      />
      {sheet === 'rename' && (
        <TemplateNameSheet
          title="Rename template"
          button="Save name"
          name={template.name}
          others={others}
          save={(workspace, name) => renameTemplate(workspace, { templateId, name })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'duplicate' && (
        <TemplateNameSheet
          title="Duplicate template"
          button="Create copy"
          name={nameForCopy(template.name, templates)}
          others={templates}
          save={(workspace, name) => createTemplate(workspace, { name, copyOf: templateId })}
          onSaved={copyId => stack.replace('Template', { templateId: copyId })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
};
