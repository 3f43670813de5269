import type { Report } from '@pleat/core/api/reports';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReportWords } from '../../hooks/useReportWords.ts';
import { colors } from '../../styles/colors.ts';
import { gutter, radius, space } from '../../styles/metrics.ts';
import Badge from '../common/Badge.tsx';
import Icon from '../common/Icon.tsx';
import OptionCard from '../common/OptionCard.tsx';
import Picture from '../common/Picture.tsx';

type Props = { report: Report };

const icons = { outfit: 'hanger', message: 'message-text-outline', user: 'account-outline' } as const;

const ReportCard = ({ report }: Props): ReactElement => {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const words = useReportWords();
  const [picture] = report.snapshot.imageUrls;

  return (
    <View style={styles.row}>
      <OptionCard
        leading={
          <View style={styles.thumbnail}>
            {picture ? <Picture url={picture} /> : <Icon name={icons[report.targetType]} />}
          </View>
        }
        title={words.reason(report)}
        description={words.target(report)}
        footnote={words.age(report.createdAt)}
        trailing={report.subject.suspended ? <Badge label={t('detail.suspended')} /> : <Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Report', { id: report.id })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: gutter, paddingTop: space.md },
  thumbnail: {
    width: 60,
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});

export default ReportCard;
