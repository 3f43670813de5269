import { pictureOf, type Piece } from '@pleat/core/records/piece';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { rowHeight } from '../../styles/metrics.ts';
import Picture from '../common/Picture.tsx';

type Props = { piece: Piece };

const PieceThumbnail = ({ piece }: Props): ReactElement => <Picture url={pictureOf(piece)} style={styles.picture} />;

const styles = StyleSheet.create({ picture: { width: rowHeight, height: rowHeight } });

export default PieceThumbnail;
