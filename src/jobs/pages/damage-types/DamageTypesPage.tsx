import { useState } from 'react';
import { Button, Screen, Section, Text, toast, ToggleRow, Waiting } from '@/components';
import { countOf, dotted } from '@/helpers/text.helper';
import { useAction } from '@/hooks';
import type { DamageType } from '@/storage';
import { hideDamageType } from '../../actions/hide-damage-type.action';
import { NewTypeSheet } from '../../components/NewTypeSheet';
import { byLabel, countJobsUsing, iconOfType } from '../../helpers/damage-type.helper';
import { useDamageTypes } from '../../hooks/useDamageTypes';
import { useJobList } from '../../hooks/useJobList';
import { OwnTypeRow } from './ui/OwnTypeRow';

const OwnTypes = ({ types }: { types: DamageType[] }) => {
  const { jobs, load } = useJobList();
  return (
    <Section title="Your own">
      <Text variant="caption" tone="muted">
        {types.length > 0
          ? 'A type can be deleted once no pin uses it.'
          : 'None yet. Add a type for damage that the built-in ones don’t cover.'}
      </Text>
      {load.isSuccess
        ? types.map(type => (
            <OwnTypeRow key={type.id} type={type} jobsUsing={countJobsUsing(jobs, type.id)} />
          ))
        : types.length > 0 && <Waiting query={load} />}
    </Section>
  );
};

const BuiltInTypes = ({ types }: { types: DamageType[] }) => {
  const hide = useAction(hideDamageType);
  return (
    <Section title="Built in">
      <Text variant="caption" tone="muted">
        Switch a type off to shorten the list. Its pins stay, and a search still finds it.
      </Text>
      {types.map(({ id, label, hidden, useCount }) => (
        <ToggleRow
          key={id}
          kind="switch"
          icon={iconOfType(id)}
          title={label}
          subtitle={dotted(hidden && 'Hidden', useCount > 0 && `Used ${countOf(useCount, 'time')}`)}
          checked={!hidden}
          onChange={shown => hide.mutate({ typeId: id, hidden: !shown })}
        />
      ))}
    </Section>
  );
};

export const DamageTypesPage = () => {
  const query = useDamageTypes();
  const [adding, setAdding] = useState(false);
  const types = query.data && [...query.data].sort(byLabel);

  return (
    <Screen
      title="Damage types"
      subtitle="What a pin can mark"
      footer={types && <Button title="Add type" icon="plus" onPress={() => setAdding(true)} />}>
      {types ? (
        <>
          <OwnTypes types={types.filter(type => !type.builtIn)} />
          <BuiltInTypes types={types.filter(type => type.builtIn)} />
        </>
      ) : (
        <Waiting query={query} />
      )}
      {adding && (
        <NewTypeSheet
          onClose={() => setAdding(false)}
          onSaved={({ label }) => {
            setAdding(false);
            toast('success', `“${label}” is in the list`);
          }}
        />
      )}
    </Screen>
  );
};
