import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/metrics';
import ServerImage from '../ServerImage';

export default function IssueCover({ coverUrl, style }) {
  const styles = useStyles();
  return <ServerImage path={coverUrl} fallbackIcon="book-outline" style={[styles.cover, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    aspectRatio: 3 / 4,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
