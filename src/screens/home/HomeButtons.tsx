import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import albumIcon from '../../../assets/images/scenery/album-icon.webp';
import { IconButton } from '../../components/IconButton';
import { Picture } from '../../components/Picture';
import { RoundButton } from '../../components/RoundButton';
import { sizes } from '../../theme';

/** The album and Settings buttons, laid over the top of the hero picture. */
export function HomeButtons({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.row, style]}>
      <RoundButton
        aria-label={t('album.title')}
        size={sizes.childTarget}
        onPress={() => navigation.navigate('Album')}
      >
        <Picture source={albumIcon} width={46} height={46} />
      </RoundButton>
      <IconButton
        icon="gear"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
