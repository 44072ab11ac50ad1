import { useStore } from 'zustand';
import { controls, sharedLinks } from '../controls';
import { ChoiceRow, Icon, NumberField, Section } from './parts';

const set = controls.setState;

export const StoreSection = () => {
  const state = useStore(controls);
  return (
    <Section icon="storefront-outline" title="App store">
      <ChoiceRow
        label="Plan"
        options={{ none: 'None', weekly: 'Weekly', yearly: 'Yearly', lifetime: 'Lifetime' }}
        value={state.plan}
        onChange={plan => set({ plan })}
      />
      <ChoiceRow
        label="Store"
        options={{
          ok: 'OK',
          slow: 'Slow',
          refuses: 'Refuses',
          pending: 'Pending',
          unreachable: 'Unreachable',
        }}
        value={state.store}
        onChange={store => set({ store })}
      />
    </Section>
  );
};

export const StorageSection = () => {
  const state = useStore(controls);
  return (
    <Section icon="folder-outline" title="Storage">
      <ChoiceRow
        label="Backup folder"
        options={{ ok: 'In place', gone: 'Gone' }}
        value={state.folder}
        onChange={folder => set({ folder })}
      />
      <NumberField
        label="Free space (MB)"
        value={state.freeMb}
        onChange={freeMb => set({ freeMb })}
      />
    </Section>
  );
};

export const SharedSection = () => {
  const links = useStore(sharedLinks);
  return (
    <Section icon="export-variant" title="Shared files">
      {links.length === 0 ? (
        <p>Whatever the app shares is downloaded and listed here.</p>
      ) : (
        <ul className="shared">
          {links.toReversed().map(({ name, url }) => (
            <li key={url}>
              <a href={url} download={name}>
                <Icon name="tray-arrow-down" />
                {name}
              </a>
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
};
