import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from 'react-native-paper';

/** A decorative Ionicon. `color` is a key of the palette. */
export default function Icon({ name, size = 20, color = 'primary', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
