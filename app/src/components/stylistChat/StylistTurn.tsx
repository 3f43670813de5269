import type { ChatAction, ChatTurn } from '@pleat/core/api/stylistChat';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePieces } from '../../hooks/usePieces.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { useToday } from '../../hooks/useToday.ts';
import { space } from '../../styles/metrics.ts';
import Bubble from '../chat/Bubble.tsx';
import PieceStrip from '../closet/PieceStrip.tsx';
import MissingPieces from '../stylist/MissingPieces.tsx';
import WeatherLine from '../weather/WeatherLine.tsx';
import LookCard from './LookCard.tsx';
import ReplyLink from './ReplyLink.tsx';
import ReplyText from './ReplyText.tsx';
import UnderstoodChips from './UnderstoodChips.tsx';

type Props = { turn: ChatTurn; held: boolean; onAsk: (text: string, action: ChatAction) => void };

const StylistTurn = ({
  turn: { id, text, understood, look, pieceIds = [], lack, link },
  held,
  onAsk,
}: Props): ReactElement => {
  const profile = useProfile();
  const today = useToday();
  const { lat, lon } = understood?.place ?? profile;
  const listed = usePieces(pieceIds);
  if (lack) return <MissingPieces missing={lack} onLeave={noop} />;
  return (
    <View style={styles.turn}>
      {understood && <UnderstoodChips understood={understood} />}
      <Bubble>
        <ReplyText markdown={text} />
      </Bubble>
      {understood?.forecast && understood.date >= today && lat !== null && lon !== null && (
        <WeatherLine
          place={{ lat, lon }}
          name={understood.place?.name ?? profile.homeCity ?? ''}
          date={understood.date}
        />
      )}
      {look && (
        <LookCard
          turnId={id}
          pieceIds={look.pieceIds}
          occasion={understood?.occasion ?? 'casual'}
          date={understood?.date}
          held={held}
          onAsk={onAsk}
        />
      )}
      {listed.length > 0 && <PieceStrip pieces={listed} />}
      {link && <ReplyLink link={link} />}
    </View>
  );
};

const styles = StyleSheet.create({ turn: { gap: space.sm } });

export default StylistTurn;
