import type { ComponentType } from 'react';
import { Placeholder, Screen, Waiting } from '@/components';
import type { Template, Templates } from '@/storage';
import { useTemplates } from '../../../hooks/useTemplates';

export interface TemplateProps {
  template: Template;
  templates: Templates;
}

/** Makes a page of a view that needs its route's template. */
export const withTemplate = <Props extends { route: { params: { templateId: string } } }>(
  View: ComponentType<Props & TemplateProps>
) => {
  const TemplateLoader = (props: Props) => {
    const query = useTemplates();
    const template = query.data?.find(({ id }) => id === props.route.params.templateId);
    if (query.data && template)
      return <View {...props} template={template} templates={query.data} />;
    return (
      <Screen title="Template">
        {query.data ? (
          <Placeholder
            icon="file-remove-outline"
            title="This template was deleted"
            message="Go back and choose another."
          />
        ) : (
          <Waiting query={query} />
        )}
      </Screen>
    );
  };
  return TemplateLoader;
};
