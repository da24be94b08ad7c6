import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_IMAGES } from '../content/cardImages';
import { isRareCard, type RewardCardId } from '../domain/rewardCards';
import { colors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { RaisedSurface } from './RaisedSurface';

/** Width divided by height. */
export const CARD_ASPECT_RATIO = 166 / 213;

interface RewardCardProps {
  cardId: RewardCardId;
  caption: string;
  width: number;
  isPressed?: boolean;
}

export function RewardCard({ cardId, caption, width, isPressed }: RewardCardProps): ReactElement {
  const isRare = isRareCard(cardId);
  // The card is designed 166 points wide.
  const scale = width / 166;
  const edgeHeight = 4 * scale;
  const captionSize = (caption.length > 11 ? 14.5 : 18) * scale;
  const star = isRare && <Icon name="star" size={14 * scale} color={colors.surface} />;

  return (
    <RaisedSurface
      color={isRare ? colors.buttonPrimary : colors.surface}
      edgeColor={isRare ? colors.buttonPrimaryEdge : colors.surfaceMutedEdge}
      edgeHeight={edgeHeight}
      radius={22 * scale}
      isPressed={isPressed}
      style={{ width }}
      faceStyle={{
        height: width / CARD_ASPECT_RATIO - edgeHeight,
        padding: 8 * scale,
        paddingBottom: 0,
      }}
    >
      <Picture
        source={CARD_IMAGES[cardId]}
        width={150 * scale}
        height={160 * scale}
        resizeMode="cover"
        style={{ borderRadius: 15 * scale }}
      />
      <View style={[styles.caption, { gap: 4 * scale }]}>
        {star}
        <AppText variant="caption" fixedSize={captionSize} align="center" numberOfLines={2}>
          {caption}
        </AppText>
        {star}
      </View>
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
