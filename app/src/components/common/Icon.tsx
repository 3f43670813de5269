import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { colors } from '../../styles/colors.ts';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

const Icon = ({ name, size = 24, color = colors.ink }: Props): ReactElement => (
  <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
