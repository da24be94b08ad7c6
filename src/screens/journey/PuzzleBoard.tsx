import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import flag from '../../../assets/images/scenery/board-flag.webp';
import { Picture } from '../../components/Picture';
import { getPictureSize, PictureFrame } from '../../components/PictureFrame';
import { useSelectedPuzzle } from '../../components/useSelection';
import { PUZZLE_PIECES } from '../../content/puzzlePieces';
import { PIECE_COUNT } from '../../domain/trip/limits';
import { REVEAL_DURATION_MS, AnimatedPiece } from './AnimatedPiece';
import { EmptySlots } from './EmptySlots';
import type { Frame } from './journeyLayout';
import { NextSlot } from './NextSlot';

interface PuzzleBoardProps {
  frame: Frame;
  revealedCount: number;
  nextPieceFraction: number;
}

export function PuzzleBoard({
  frame,
  revealedCount,
  nextPieceFraction,
}: PuzzleBoardProps): ReactElement {
  const { t } = useTranslation();
  const { image } = useSelectedPuzzle();
  const size = getPictureSize(frame.width);
  // A static piece is a gap in the cover over one picture; only new pieces are drawn separately.
  const [staticCount, setStaticCount] = useState(revealedCount);
  const nextPiece = PUZZLE_PIECES[revealedCount];

  useEffect(() => {
    const timeoutId = setTimeout(() => setStaticCount(revealedCount), REVEAL_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [revealedCount]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('journey.board', { revealed: revealedCount, total: PIECE_COUNT })}
      style={[styles.overlay, frame]}
    >
      <PictureFrame size={frame.width}>
        <Picture source={image} width={size} height={size} resizeMode="cover" />
        <EmptySlots size={size} visibleCount={staticCount} />
        {nextPiece && (
          <NextSlot
            key={revealedCount}
            piece={nextPiece}
            size={size}
            fraction={nextPieceFraction}
            hasSparkles={revealedCount < PIECE_COUNT - 1}
          />
        )}
        <Picture
          source={flag}
          width={size * 0.13}
          height={size * 0.195}
          style={[styles.overlay, { left: size * 0.44, top: size * 0.05 }]}
        />
        {PUZZLE_PIECES.slice(staticCount, revealedCount).map((piece) => (
          <AnimatedPiece key={piece.outline} piece={piece} image={image} size={size} />
        ))}
      </PictureFrame>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute' } });
