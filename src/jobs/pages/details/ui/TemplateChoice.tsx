import { useState } from 'react';
import { Row, Sheet, ToggleRow } from '@/components';
import { countOf, dotted } from '@/helpers/text.helper';
import type { Templates } from '@/storage';
import { templateOrDefault } from '@/waivers';

interface Props {
  templates: Templates;
  value: string;
  onChange: (templateId: string) => void;
}

export const TemplateChoice = ({ templates, value, onChange }: Props) => {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="file-document-edit-outline"
        title={templateOrDefault(templates, value).name}
        subtitle="Waiver template"
        className="mt-1"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="Waiver template" onClose={() => setChoosing(false)}>
          {templates.map(({ id, name, clauses }, place) => (
            <ToggleRow
              key={id}
              kind="radio"
              title={name}
              subtitle={dotted(
                countOf(clauses.filter(clause => clause.enabled).length, 'clause'),
                place === 0 && 'Default'
              )}
              checked={id === value}
              onChange={() => {
                onChange(id);
                setChoosing(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
};
