import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useBackAction } from '../../hooks/useBackAction.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import type { IconName } from './Icon.tsx';
import IconDisc from './IconDisc.tsx';
import Touchable from './Touchable.tsx';

export type AddAction = { icon: IconName; label: string; onPress: () => unknown };

type Props = { label: string; actions: readonly AddAction[] };

const size = 60;
const step = size + space.lg;

/** The round add button. With one action it does it; with more it fans them out. */
const AddMenu = ({ label, actions }: Props): ReactElement => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  useBackAction(open, () => setOpen(false));

  const choose = (action: AddAction): void => {
    setOpen(false);
    action.onPress();
  };

  return (
    <>
      {open && <Pressable aria-hidden tabIndex={-1} onPress={() => setOpen(false)} style={styles.scrim} />}
      {open &&
        actions.map((action, index) => {
          const rise = step * (index + 1);
          return (
            <Animated.View
              key={action.label}
              style={[
                styles.corner,
                {
                  marginBottom: rise,
                  animationName: { from: { opacity: 0, transform: [{ translateY: rise }] } },
                  animationDuration: 200,
                },
              ]}
            >
              <Touchable onPress={() => choose(action)} style={styles.action}>
                <View style={styles.label}>
                  <AppText variant="chip">{action.label}</AppText>
                </View>
                <IconDisc icon={action.icon} size={size} fill="accent" />
              </Touchable>
            </Animated.View>
          );
        })}
      <Touchable
        aria-label={open ? t('close') : label}
        onPress={() => (actions.length === 1 ? actions[0]?.onPress() : setOpen(!open))}
        style={styles.corner}
      >
        <Animated.View
          style={{
            transform: [{ rotate: open ? '135deg' : '0deg' }],
            transitionProperty: 'transform',
            transitionDuration: 200,
          }}
        >
          <IconDisc icon="plus" size={size} fill={open ? 'accentSoft' : 'accent'} />
        </Animated.View>
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  corner: { position: 'absolute', right: space.xl, bottom: space.xl },
  action: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});

export default AddMenu;
