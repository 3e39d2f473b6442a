import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  /** The value in words, for screen readers. */
  valueText: string;
  value: number;
  max: number;
  step: number;
  color: string;
  trackColor: string;
  /** While the thumb is held. */
  onSlide: (value: number) => void;
  onChoose: (value: number) => void;
}

const LOOK = { height: 44 };

export function Scrubber({
  label,
  valueText,
  value,
  max,
  step,
  color,
  trackColor,
  onSlide,
  onChoose,
}: Props): ReactNode {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      maximumValue={max}
      step={step}
      tapToSeek
      thumbTintColor={color}
      minimumTrackTintColor={color}
      maximumTrackTintColor={trackColor}
      onValueChange={onSlide}
      onSlidingComplete={onChoose}
      style={LOOK}
    />
  );
}
