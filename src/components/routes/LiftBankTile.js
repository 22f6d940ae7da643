import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../styles/metrics';
import AppText from '../AppText';
import GoldFill from '../GoldFill';

export const MAX_TILE_LABEL_LENGTH = 2;

/** A lift bank's letter on gold. It is decorative: the text beside it names the bank. */
export default function LiftBankTile({ liftBank }) {
  return (
    <View style={styles.tile} aria-hidden>
      <GoldFill borderRadius={radii.tile} />
      <AppText variant="headline" color="onGold" maxFontSizeMultiplier={1}>
        {liftBank}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.iconTile, height: sizes.iconTile, alignItems: 'center', justifyContent: 'center' },
});
