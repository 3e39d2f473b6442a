import type * as Phone from './Scrubber';

// The slider package's own browser version cannot be worked from a keyboard.
export const Scrubber: typeof Phone.Scrubber = ({ label, valueText, value, max, step, color, onChoose }) => (
  <input
    type="range"
    aria-label={label}
    aria-valuetext={valueText}
    {...{ value, max, step }}
    onChange={(event) => onChoose(event.target.valueAsNumber)}
    style={{ height: 44, margin: 0, accentColor: color, cursor: 'pointer' }}
  />
);
