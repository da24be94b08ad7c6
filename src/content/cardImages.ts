import type { ImageRequireSource } from 'react-native';
import bearBoat from '../../assets/images/cards/bear-boat.webp';
import bearHoney from '../../assets/images/cards/bear-honey.webp';
import bearPirate from '../../assets/images/cards/bear-pirate.webp';
import bunnyCarrot from '../../assets/images/cards/bunny-carrot.webp';
import bunnySwing from '../../assets/images/cards/bunny-swing.webp';
import bunnyWizard from '../../assets/images/cards/bunny-wizard.webp';
import elephantBalloon from '../../assets/images/cards/elephant-balloon.webp';
import elephantBath from '../../assets/images/cards/elephant-bath.webp';
import foxCampfire from '../../assets/images/cards/fox-campfire.webp';
import foxKite from '../../assets/images/cards/fox-kite.webp';
import foxPainter from '../../assets/images/cards/fox-painter.webp';
import frogFlower from '../../assets/images/cards/frog-flower.webp';
import frogUmbrella from '../../assets/images/cards/frog-umbrella.webp';
import lionDrum from '../../assets/images/cards/lion-drum.webp';
import lionFootball from '../../assets/images/cards/lion-football.webp';
import lionIceCream from '../../assets/images/cards/lion-ice-cream.webp';
import owlBook from '../../assets/images/cards/owl-book.webp';
import owlTelescope from '../../assets/images/cards/owl-telescope.webp';
import pandaCake from '../../assets/images/cards/panda-cake.webp';
import pandaScooter from '../../assets/images/cards/panda-scooter.webp';
import pandaSuperhero from '../../assets/images/cards/panda-superhero.webp';
import penguinAstronaut from '../../assets/images/cards/penguin-astronaut.webp';
import penguinSled from '../../assets/images/cards/penguin-sled.webp';
import penguinSurfboard from '../../assets/images/cards/penguin-surfboard.webp';
import type { RewardCardId } from '../domain/rewardCards';

export const CARD_IMAGES: Record<RewardCardId, ImageRequireSource> = {
  bearBoat,
  bearHoney,
  bearPirate,
  bunnyCarrot,
  bunnySwing,
  bunnyWizard,
  elephantBalloon,
  elephantBath,
  foxCampfire,
  foxKite,
  foxPainter,
  frogFlower,
  frogUmbrella,
  lionDrum,
  lionFootball,
  lionIceCream,
  owlBook,
  owlTelescope,
  pandaCake,
  pandaScooter,
  pandaSuperhero,
  penguinAstronaut,
  penguinSled,
  penguinSurfboard,
};
