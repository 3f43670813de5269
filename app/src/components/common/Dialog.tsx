import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Question } from '../../stores/overlays.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Button from './Button.tsx';
import ModalLayer from './ModalLayer.tsx';

type Props = { question: Question; onAnswer: (confirmed: boolean) => void };

const Dialog = ({ question, onAnswer }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ModalLayer label={question.title} onRequestClose={() => onAnswer(false)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <AppText variant="sheetTitle" role="heading">
              {question.title}
            </AppText>
            {!!question.message && <AppText tone="secondary">{question.message}</AppText>}
          </ScrollView>
          <Button
            kind={question.danger ? 'danger' : 'primary'}
            label={question.confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button kind="secondary" label={question.cancelLabel ?? t('cancel')} onPress={() => onAnswer(false)} />
        </View>
      </View>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrimDeep,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: space.xl,
    gap: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  words: { gap: space.sm, paddingBottom: space.md },
});

export default Dialog;
