import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import type { IconName } from './icon';
import { Row } from './row';
import { Slider } from './slider';

type SliderRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
};

export function SliderRow({ title, subtitle, icon, valueText, ...sliderProps }: SliderRowProps): ReactElement {
  return (
    <View>
      <Row title={title} subtitle={subtitle} icon={icon} value={valueText} />
      <Slider label={title} style={styles.slider} {...sliderProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { marginHorizontal: SPACING.lg, marginTop: -SPACING.md, marginBottom: SPACING.xs },
});
