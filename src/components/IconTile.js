import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radii, sizes } from '../styles/metrics';
import { tones } from '../styles/palettes';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'primary', size = sizes.iconTile }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.tile, alignItems: 'center', justifyContent: 'center' },
});
