import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Fills its parent with the gold gradient. Text on it takes the `onGold` colour. */
export default function GoldFill({ borderRadius }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gold, colors.goldLight]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
