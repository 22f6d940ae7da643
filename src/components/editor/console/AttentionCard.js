import { useNavigation } from '@react-navigation/native';

import { useLocale } from '../../../hooks/useLocale';
import { describeAttentionItem, isSetUpIncomplete } from '../../../utils/editor/attentionItems';
import RowCard from '../../RowCard';
import Skeleton from '../../Skeleton';

function getCardProps(items, locale) {
  const { t } = locale;
  if (!items) {
    return {
      icon: 'alert-circle-outline',
      tone: 'neutral',
      title: t('editor.attention.title'),
      subtitle: t('editor.loadFailed'),
    };
  }
  if (items.length === 0) {
    return { icon: 'checkmark-circle-outline', tone: 'success', title: t('editor.attention.none') };
  }
  const { title: firstItem } = describeAttentionItem(items[0], locale);
  return isSetUpIncomplete(items)
    ? {
        isHighlighted: true,
        icon: 'list-outline',
        title: t('editor.attention.setUpTitle'),
        subtitle: t('editor.attention.next', { firstItem }),
      }
    : {
        isHighlighted: true,
        icon: 'alert-circle-outline',
        title: t('editor.attention.count', { count: items.length }),
        subtitle: firstItem,
      };
}

/** Sums up the attention `query` and opens its list. */
export default function AttentionCard({ query }) {
  const locale = useLocale();
  const navigation = useNavigation();
  if (query.isLoading) {
    return <Skeleton cardCount={1} cardHeight={76} />;
  }
  return (
    <RowCard {...getCardProps(query.data, locale)} onPress={() => navigation.navigate('EditorAttention')} />
  );
}
