import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { useState, type PropsWithChildren } from 'react';

type IconName = keyof typeof glyphs;

interface Field<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export const Icon = ({ name }: { name: IconName }) => (
  <span className="icon" aria-hidden>
    {String.fromCodePoint(glyphs[name])}
  </span>
);

export const Section = (props: PropsWithChildren<{ icon: IconName; title: string }>) => (
  <section>
    <h2>
      <Icon name={props.icon} />
      {props.title}
    </h2>
    {props.children}
  </section>
);

type ChoiceProps<Value extends string> = Field<Value> & {
  options: Partial<Record<NoInfer<Value>, string>>;
};

export const Choice = <Value extends string>(props: ChoiceProps<Value>) => (
  <div className="choice" role="group" aria-label={props.label}>
    {(Object.keys(props.options) as Value[]).map(option => (
      <button
        key={option}
        aria-pressed={option === props.value}
        onClick={() => props.onChange(option)}>
        {props.options[option]}
      </button>
    ))}
  </div>
);

export const ChoiceRow = <Value extends string>(props: ChoiceProps<Value>) => (
  <div className="row">
    <span>{props.label}</span>
    <Choice {...props} />
  </div>
);

export const SwitchRow = ({ label, value, onChange }: Field<boolean>) => (
  <label className="row">
    <span>{label}</span>
    <input type="checkbox" role="switch" checked={value} onChange={() => onChange(!value)} />
  </label>
);

export const NumberField = ({ label, value, onChange }: Field<number>) => {
  // Keeps "-" and "35." on the screen while they are being typed.
  const [draft, setDraft] = useState<string>();
  return (
    <label className="field">
      <span>{label}</span>
      <input
        type="number"
        step="any"
        value={draft ?? value}
        onBlur={() => setDraft(undefined)}
        onChange={({ target }) => {
          setDraft(target.value);
          if (Number.isFinite(target.valueAsNumber)) onChange(target.valueAsNumber);
        }}
      />
    </label>
  );
};
