import type { Report } from '@pleat/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReportWords } from '../../hooks/useReportWords.ts';
import Bubble from '../chat/Bubble.tsx';
import AppText from '../common/AppText.tsx';
import Card from '../common/Card.tsx';
import Picture from '../common/Picture.tsx';
import Section from '../common/Section.tsx';

type Props = { report: Report };

const ReportedContent = ({ report }: Props): ReactElement => {
  const { t } = useTranslation('moderation');
  const words = useReportWords();
  const { name, text, imageUrls } = report.snapshot;
  const hasCard = !!name || imageUrls.length > 0;

  return (
    <Section title={words.target(report)} hint={t(hasCard || text ? 'detail.snapshot' : 'detail.noContent')}>
      {hasCard && (
        <Card>
          {imageUrls.map((url) => (
            <View key={url} style={styles.picture}>
              <Picture url={url} size="full" label={t('detail.picture')} />
            </View>
          ))}
          {!!name && <AppText variant="cardTitle">{name}</AppText>}
        </Card>
      )}
      {!!text && <Bubble>{text}</Bubble>}
    </Section>
  );
};

const styles = StyleSheet.create({ picture: { aspectRatio: 1 } });

export default ReportedContent;
