import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { space, touchTarget } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import IconButton from './IconButton.tsx';

type Props = { title?: string; children?: ReactNode };

/** Back, a centred title, and the page's buttons. */
const DetailHeader = ({ title, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
      </View>
      <AppText
        variant="sheetTitle"
        role={title ? 'heading' : undefined}
        numberOfLines={1}
        centered
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  side: { minWidth: touchTarget * 2, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});

export default DetailHeader;
