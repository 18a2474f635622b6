import type { ReactElement } from 'react';

import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'primary' | 'tinted' | 'plain';
  size?: number;
  isDisabled?: boolean;
};

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'surface', size = TOUCH_TARGET_SIZE, isDisabled } = props;
  const colors = useColors();
  const { backgroundColor, color } = {
    surface: { backgroundColor: colors.surface, color: colors.label },
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    tinted: { backgroundColor: colors.primaryTint, color: colors.primary },
    plain: { backgroundColor: 'transparent', color: colors.label },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size / 2,
        borderWidth: variant === 'surface' ? 1 : 0,
        borderColor: colors.border,
        backgroundColor,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </Touchable>
  );
}
