import { useNavigation } from '@react-navigation/native';
import { Children, type ReactElement, type ReactNode } from 'react';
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
      <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
      <View style={styles.slack} />
      <AppText
        variant="sheetTitle"
        role={title ? 'heading' : undefined}
        numberOfLines={1}
        centered
        style={styles.title}
      >
        {title}
      </AppText>
      {Children.toArray(children).length < 2 && <View style={styles.slack} />}
      <View style={styles.actions}>{children}</View>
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
  // Each side has room for two buttons, which centres the title. A long title takes the room that no button needs.
  slack: { width: touchTarget, flexShrink: 10_000 },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { minWidth: touchTarget, flexDirection: 'row', justifyContent: 'flex-end' },
});

export default DetailHeader;
