import { View } from 'react-native';
import { Button, Row, Screen, Text, toast } from '@/components';
import { dotted } from '@/helpers/text.helper';
import { useAction } from '@/hooks';
import type { PageProps } from '@/interfaces';
import type { Clause } from '@/storage';
import { switchClause } from '../../actions/edit-clauses.action';
import { makeDefaultTemplate } from '../../actions/edit-templates.action';
import { ClauseSwitch } from '../../components/ClauseSwitch';
import { LegalNotice } from '../../components/LegalNotice';
import { describeServices, standardClause, tallyClauses } from '../../helpers/template.helper';
import { TemplateMenu } from './ui/TemplateMenu';
import { withTemplate } from './ui/withTemplate';

const originOf = ({ key, title, body }: Clause) => {
  const standard = standardClause(key);
  if (!standard) return 'Your own';
  return (standard.title !== title || standard.body !== body) && 'Reworded';
};

export const TemplatePage = withTemplate<PageProps<'Template'>>(props => {
  const { template, templates, navigation } = props;
  const templateId = template.id;
  const isDefault = templates[0].id === templateId;
  const toggle = useAction(switchClause);
  const makeDefault = useAction(makeDefaultTemplate, {
    onSuccess: () => toast('success', 'New jobs now start with this template'),
  });

  return (
    <Screen
      title={template.name}
      subtitle={dotted(isDefault && 'Default', tallyClauses(template.clauses))}
      trailing={<TemplateMenu template={template} templates={templates} />}
      footer={
        <Button
          title="Add a clause"
          icon="plus"
          onPress={() => navigation.navigate('Clause', { templateId })}
        />
      }>
      <LegalNotice />
      {!isDefault && (
        <Row
          icon="star-outline"
          title="Make this the default"
          subtitle={`The current default is “${templates[0].name}”`}
          trailing={null}
          onPress={() => makeDefault.mutate(templateId)}
        />
      )}
      {template.clauses.map(clause => (
        <ClauseSwitch
          key={clause.key}
          clause={clause}
          onSwitch={enabled => toggle.mutate({ templateId, clauseKey: clause.key, enabled })}>
          <View className="mt-3 flex-row items-center gap-3 border-t border-line pt-3">
            <Text variant="caption" tone="accent-ink" className="flex-1">
              {dotted(originOf(clause), describeServices(clause.services))}
            </Text>
            <Button
              title="Edit"
              aria-label={`Edit ${clause.title}`}
              icon="pencil-outline"
              variant="quiet"
              size="sm"
              onPress={() => navigation.navigate('Clause', { templateId, clauseKey: clause.key })}
            />
          </View>
        </ClauseSwitch>
      ))}
    </Screen>
  );
});
