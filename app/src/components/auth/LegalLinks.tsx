import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useDevice.ts';
import { space, touchTarget } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Touchable from '../common/Touchable.tsx';

const LegalLinks = (): ReactElement | null => {
  const { t } = useTranslation('auth');
  const { legalPages, reportError } = useDevice();
  if (legalPages.length === 0) return null;
  return (
    <View style={styles.links}>
      {legalPages.map(({ kind, url }) => (
        <Touchable
          key={kind}
          role="link"
          onPress={() => void Linking.openURL(url).catch(reportError)}
          style={styles.link}
        >
          <AppText variant="chip" tone="accentText">
            {t(`legal.${kind}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl },
  link: { minHeight: touchTarget, justifyContent: 'center' },
});

export default LegalLinks;
