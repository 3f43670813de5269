import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { textStyles } from '../../styles/typography.ts';

type Props = TextProps & {
  variant?: keyof typeof textStyles;
  tone?: 'ink' | 'secondary' | 'muted' | 'accentText' | 'danger' | 'page';
  centered?: boolean;
};

const AppText = ({ variant = 'body', tone = 'ink', centered, style, ...rest }: Props): ReactElement => (
  <Text style={[textStyles[variant], { color: colors[tone] }, centered && { textAlign: 'center' }, style]} {...rest} />
);

export default AppText;
