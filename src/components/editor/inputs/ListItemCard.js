import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../hooks/useLocale';
import { layout } from '../../../styles/layout';
import { spacing } from '../../../styles/metrics';
import AppText from '../../AppText';
import Card from '../../Card';
import IconButton from '../../IconButton';

/** The item at `index` of a `list` from useListField, with buttons that move and remove it. */
export default function ListItemCard({ list, index, title, children }) {
  const { t } = useLocale();
  return (
    <Card style={styles.card}>
      <View style={layout.wrappingRow}>
        <AppText variant="subtitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        <View style={layout.wrappingRow}>
          <IconButton
            icon="arrow-up"
            label={`${t('common.moveUp')}: ${title}`}
            disabled={index === 0}
            onPress={() => list.move(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`${t('common.moveDown')}: ${title}`}
            disabled={index === list.fields.length - 1}
            onPress={() => list.move(index, index + 1)}
          />
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('editor.form.remove', { label: title })}
            onPress={() => list.removeItem(index, title)}
          />
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap, gap: spacing.gap },
  title: { flexGrow: 1, paddingLeft: 4 },
});
