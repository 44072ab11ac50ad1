import palette from '@/constants/palette.json';
import { Device } from './Device';
import { Panel } from './Panel';
import { Choice } from './parts';
import { useView } from './view';

export const Workbench = () => {
  const { device, scheme } = useView();
  const colors = Object.entries({ ...palette.fixed, ...palette[scheme] });
  const variables = Object.fromEntries(colors.map(([name, color]) => [`--${name}`, color]));

  return (
    <div className="workbench" style={{ ...variables, colorScheme: scheme }}>
      <header className="top">
        <img src="/favicon.svg" alt="" />
        <div>
          <h1>Asfound</h1>
          <p>The property, as you found it.</p>
        </div>
        <Choice
          label="Device"
          options={{
            phone: 'Phone',
            smallPhone: 'Small phone',
            tablet: 'Tablet portrait',
            tabletLandscape: 'Tablet landscape',
          }}
          value={device}
          onChange={chosen => useView.setState({ device: chosen })}
        />
        <Choice
          label="System theme"
          options={{ light: 'Light', dark: 'Dark' }}
          value={scheme}
          onChange={chosen => useView.setState({ scheme: chosen })}
        />
      </header>
      <Device />
      <Panel />
    </div>
  );
};
