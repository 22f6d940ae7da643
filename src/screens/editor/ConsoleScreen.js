import { Fragment } from 'react';

import AttentionCard from '../../components/editor/console/AttentionCard';
import ShuttleSuspension from '../../components/editor/console/ShuttleSuspension';
import TypeRow from '../../components/editor/console/TypeRow';
import EditorScreen from '../../components/editor/EditorScreen';
import QueryResult from '../../components/editor/QueryResult';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/ListGroup';
import RowCard from '../../components/RowCard';
import ScrollBody from '../../components/ScrollBody';
import SectionLabel from '../../components/SectionLabel';
import { EDITOR_SECTIONS } from '../../config/editorTypes';
import { useQueryRefreshControl } from '../../hooks/editor/useQueryRefreshControl';
import { useLocale } from '../../hooks/useLocale';
import { useListAttentionItemsQuery, useListTypeSummariesQuery } from '../../services/editor/recordsApi';

export default function ConsoleScreen({ navigation }) {
  const { t } = useLocale();
  const summaryQuery = useListTypeSummariesQuery();
  const attentionQuery = useListAttentionItemsQuery();
  const refreshControl = useQueryRefreshControl(summaryQuery, attentionQuery);

  return (
    <EditorScreen
      title={t('editor.console.title')}
      actions={
        <IconButton
          icon="person-outline"
          color="primary"
          label={t('editor.account.title')}
          onPress={() => navigation.navigate('EditorAccount')}
        />
      }
    >
      <ScrollBody refreshControl={refreshControl}>
        <QueryResult query={summaryQuery} skeletonCount={6}>
          {(summaries) => (
            <>
              <AttentionCard query={attentionQuery} />
              <ShuttleSuspension />
              {Object.entries(EDITOR_SECTIONS).map(([section, contentTypes]) => (
                <Fragment key={section}>
                  <SectionLabel>{t(`editor.console.sections.${section}`)}</SectionLabel>
                  <ListGroup>
                    {contentTypes.map((contentType) => (
                      <TypeRow key={contentType} contentType={contentType} summaries={summaries} />
                    ))}
                  </ListGroup>
                </Fragment>
              ))}
              <RowCard
                icon="time-outline"
                title={t('editor.history.title')}
                subtitle={t('editor.history.summary')}
                onPress={() => navigation.navigate('EditorHistory', {})}
              />
            </>
          )}
        </QueryResult>
      </ScrollBody>
    </EditorScreen>
  );
}
