import type { ChatReply } from '@pleat/core/api/stylistChat';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button.tsx';

type Props = { link: NonNullable<ChatReply['link']> };

const screens = { week: 'StyleWeek', trip: 'EditTrip', check: 'OutfitCheck', shop: 'Shopping' } as const;

const ReplyLink = ({ link }: Props): ReactElement => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <Button
      kind="secondary"
      icon="arrow-right"
      label={t(`link.${link}`)}
      onPress={() => navigation.navigate(screens[link])}
    />
  );
};

export default ReplyLink;
