import { StyleSheet, View } from 'react-native';

import IssueCover from './IssueCover';

const FRONT_WIDTH = 108;
const LAYER_OFFSET = 13;
const LAYER_SHRINK = 0.1;
const BACK_LAYER_COUNT = 2;

/** The first cover, with the next ones showing from behind it. */
export default function CoverStack({ coverUrls: [frontUrl, ...backUrls] }) {
  const backCovers = backUrls.slice(0, BACK_LAYER_COUNT).map((coverUrl, index) => {
    const depth = index + 1;
    const layerStyle = { left: depth * LAYER_OFFSET, transform: [{ scale: 1 - depth * LAYER_SHRINK }] };
    return <IssueCover key={depth} coverUrl={coverUrl} style={[styles.back, layerStyle]} />;
  });
  return (
    <View style={styles.stack}>
      {backCovers.reverse()}
      <IssueCover coverUrl={frontUrl} style={styles.front} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { width: FRONT_WIDTH + BACK_LAYER_COUNT * LAYER_OFFSET },
  front: { width: FRONT_WIDTH },
  back: { position: 'absolute', width: FRONT_WIDTH, transformOrigin: 'right' },
});
