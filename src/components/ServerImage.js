import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { createThemedStyles } from '../styles/createThemedStyles';
import Icon from './Icon';

/** A decorative image at a server-relative `path`. `fallbackIcon` shows while it is unset or unavailable. */
export default function ServerImage({ path, fallbackIcon, style }) {
  const { apiUrl } = useServices();
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]} aria-hidden>
      <Icon name={fallbackIcon} size={34} />
      {Boolean(path) && (
        <Image
          source={{ uri: apiUrl + path }}
          recyclingKey={path}
          cachePolicy="memory-disk"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
