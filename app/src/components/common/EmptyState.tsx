import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Button from './Button.tsx';
import type { IconName } from './Icon.tsx';
import IconDisc from './IconDisc.tsx';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
};

/** Fills the place of content that is empty, missing or failed, and says what to do next. */
const EmptyState = ({ icon, title, message, action, children }: Props): ReactElement => (
  <View style={styles.state}>
    <IconDisc icon={icon} size={64} fill="accentSoft" />
    <AppText variant="section" role="heading" centered>
      {title}
    </AppText>
    {!!message && (
      <AppText tone="secondary" centered style={styles.message}>
        {message}
      </AppText>
    )}
    {action && <Button {...action} style={styles.action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  message: { maxWidth: 272 },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});

export default EmptyState;
