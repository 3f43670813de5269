import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText.tsx';
import Icon from '../components/common/Icon.tsx';
import Touchable from '../components/common/Touchable.tsx';
import { colors } from '../styles/colors.ts';
import { space } from '../styles/metrics.ts';

const icons = {
  Home: 'home-variant',
  Closet: 'wardrobe',
  Outfits: 'cards',
  Calendar: 'calendar-month',
  Explore: 'compass',
} as const;

const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof icons;
        const active = index === state.index;
        const tone = active ? 'ink' : 'secondary';
        const open = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={active}
            aria-label={t(`tabs.${name}`)}
            onPress={open}
            style={styles.tab}
          >
            <Icon name={active ? icons[name] : `${icons[name]}-outline`} color={colors[tone]} />
            <AppText variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.page },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});

export default TabBar;
