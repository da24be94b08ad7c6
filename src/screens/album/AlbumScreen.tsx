import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../appContext';
import { listEarnedCards, type EarnedCard } from '../../storage/earnedCards';
import { colors } from '../../theme';
import { AlbumHeader } from './AlbumHeader';
import { CardDetail } from './CardDetail';
import { CardGrid } from './CardGrid';
import { EmptyAlbum } from './EmptyAlbum';

export function AlbumScreen(): ReactElement {
  const services = useServices();
  const [cards] = useState(() => listEarnedCards(services));
  const [openCard, setOpenCard] = useState<EarnedCard | null>(null);

  return (
    <View style={styles.screen}>
      <View aria-hidden={openCard !== null} style={styles.screen}>
        <AlbumHeader cardCount={cards.length} />
        {cards.length === 0 ? <EmptyAlbum /> : <CardGrid cards={cards} onOpen={setOpenCard} />}
      </View>
      {openCard && <CardDetail card={openCard} onClose={() => setOpenCard(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
