import type { ReactElement, ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SliderRow } from '@/components/ui/slider-row';
import { SCROLL_SPEED_RANGE } from '@/storage/definitions/player-options';
import { updatePlayerOptions, usePlayerOptionsStore } from '@/stores/player-options-store';

const SWITCH_ROWS = {
  isLeftHanded: { title: 'Left-handed', subtitle: 'Mirrors lanes, pads and sticking', icon: 'swap-horizontal' },
  acceptsAnyCymbal: {
    title: 'Any cymbal counts',
    subtitle: 'Play cymbal notes on hi-hat, crash or ride',
    icon: 'disc',
  },
  playsDoubleKick: { title: 'Double kick', subtitle: 'Adds a chart’s second-pedal notes', icon: 'footsteps' },
  isKitControlEnabled: {
    title: 'Control from the kit',
    subtitle: 'Start, pause and restart with four pad hits',
    icon: 'flash',
  },
} as const;

type PlayerOptionRowsProps = {
  /** The options that apply to this player, in display order. */
  names: readonly (keyof typeof SWITCH_ROWS | 'scrollSpeed')[];
  /** More rows for the same group. */
  children?: ReactNode;
};

/** Edits `usePlayerOptionsStore`. */
export function PlayerOptionRows({ names, children }: PlayerOptionRowsProps): ReactElement {
  const options = usePlayerOptionsStore();
  return (
    <RowGroup title="Playing">
      {names.map((name) =>
        name === 'scrollSpeed' ? (
          <SliderRow
            key={name}
            title="Scroll speed"
            subtitle="Faster spreads the notes out"
            icon="speedometer"
            value={options.scrollSpeed}
            valueText={`${options.scrollSpeed.toFixed(1)}×`}
            {...SCROLL_SPEED_RANGE}
            step={0.1}
            onChange={(scrollSpeed) => updatePlayerOptions({ scrollSpeed })}
          />
        ) : (
          <SwitchRow
            key={name}
            {...SWITCH_ROWS[name]}
            value={options[name]}
            onChange={(value) => updatePlayerOptions({ [name]: value })}
          />
        ),
      )}
      {children}
    </RowGroup>
  );
}
