import { useStore } from 'zustand';
import { controls, DEFAULT_FIX, DEFAULT_HEADING, type Controls } from '../controls';
import { ChoiceRow, Icon, NumberField, Section, SwitchRow } from './parts';

const set = controls.setState;

const PermissionRow = (props: { name: 'camera' | 'location' | 'speech'; label: string }) => (
  <ChoiceRow
    label={props.label}
    options={{ granted: 'Granted', denied: 'Denied' }}
    value={useStore(controls, state => state[props.name])}
    onChange={permission => set({ [props.name]: permission })}
  />
);

const chooseNextPhoto = (input: HTMLInputElement) => {
  const [file] = input.files ?? [];
  if (!file) return;
  const reader = new FileReader();
  reader.onload = () => set({ nextPhoto: String(reader.result).replace(/^.*?,/, '') });
  reader.readAsDataURL(file);
  // Or choosing the same file again would raise no event.
  input.value = '';
};

export const CameraSection = () => {
  const { cameraState, nextPhoto, turn } = useStore(controls);
  return (
    <Section icon="camera-outline" title="Camera">
      <PermissionRow name="camera" label="Camera access" />
      <ChoiceRow
        label="State"
        options={{ ok: 'Works', overheated: 'Too hot', failed: 'Fails' }}
        value={cameraState}
        onChange={state => set({ cameraState: state })}
      />
      <ChoiceRow
        label="Phone turned"
        options={{ 0: '0°', 90: '90°', 180: '180°', 270: '270°' }}
        value={String(turn)}
        onChange={degrees => set({ turn: Number(degrees) as Controls['turn'] })}
      />
      <div className="row">
        <span>Next shot: {nextPhoto === null ? 'the scene' : 'your JPEG'}</span>
        {nextPhoto === null ? (
          <label className="button">
            <Icon name="image-plus-outline" />
            Choose a JPEG
            <input
              type="file"
              accept="image/jpeg"
              onChange={event => chooseNextPhoto(event.target)}
            />
          </label>
        ) : (
          <button className="button" onClick={() => set({ nextPhoto: null })}>
            <Icon name="close" />
            Use the scene
          </button>
        )}
      </div>
    </Section>
  );
};

const FIX_FIELDS = [
  ['lat', 'Latitude'],
  ['lon', 'Longitude'],
  ['accuracyM', '± meters'],
  ['ageS', 'Age (s)'],
] as const;

export const PositionSection = () => {
  const { fix, heading } = useStore(controls);
  return (
    <Section icon="compass-outline" title="Compass and location">
      <SwitchRow
        label="Compass"
        value={heading !== null}
        onChange={on => set({ heading: on ? DEFAULT_HEADING : null })}
      />
      {heading !== null && (
        <label className="row">
          <span>Heading</span>
          <input
            type="range"
            max={359}
            value={heading}
            onChange={event => set({ heading: event.target.valueAsNumber })}
          />
          <b aria-hidden>{Math.round(heading)}°</b>
        </label>
      )}
      <PermissionRow name="location" label="Location access" />
      <SwitchRow
        label="GPS fix"
        value={fix !== null}
        onChange={on => set({ fix: on ? DEFAULT_FIX : null })}
      />
      {fix && (
        <div className="fix">
          {FIX_FIELDS.map(([key, label]) => (
            <NumberField
              key={key}
              label={label}
              value={fix[key] ?? 0}
              onChange={value => set({ fix: { ...fix, [key]: value } })}
            />
          ))}
        </div>
      )}
    </Section>
  );
};

export const VoiceSection = () => (
  <Section icon="microphone-outline" title="Voice notes">
    <PermissionRow name="speech" label="Speech access" />
    <label className="field">
      <span>What the phone hears</span>
      <input
        type="text"
        value={useStore(controls, state => state.transcript)}
        onChange={event => set({ transcript: event.target.value })}
      />
    </label>
  </Section>
);
