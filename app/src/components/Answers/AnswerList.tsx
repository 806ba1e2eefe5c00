import type {Page} from '@wfs/domain';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {gutter, palette} from '../../constants/theme';
import type {Question} from '../../features/answers/answersApi';
import {useListAnchoring} from '../../hooks/useListAnchoring';
import {AppText} from '../ui/AppText';
import {List} from '../ui/List';
import {Loading} from '../ui/Loading';
import {AnswerBanner} from './AnswerBanner';
import {Unanswered} from './Unanswered';
import {useAnswer} from './useAnswer';

interface Props<Row> {
  question: Question;
  Card: ComponentType<{row: Row}>;
  empty: ReactElement;
}

const keyOf = (row: {id: string}): string => row.id;

/** A paged list from the server, with its banner and all of its states. */
export function AnswerList<Row extends {id: string}>({
  question,
  Card,
  empty,
}: Props<Row>): ReactElement {
  const answer = useAnswer<Page<Row>>(question);
  const {pages, error, loadMore} = answer;
  const rows = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const anchoring = useListAnchoring<Row>(question.request.path);
  const drawRow = useCallback(
    ({item}: {item: Row}) => <Card row={item} />,
    [Card],
  );

  // The end is reported once, maybe during a refresh or while offline.
  const [endSeenAt, setEndSeenAt] = useState<number>();
  useEffect(() => {
    if (endSeenAt === rows?.length && !error) {
      loadMore();
    }
  });

  const rest = error ? (
    <AppText centered color={palette.inkMuted} style={styles.rest}>
      The rest of this list needs a connection.
    </AppText>
  ) : (
    <Loading label="Loading more" />
  );

  return (
    <>
      <AnswerBanner answer={answer} />
      <List
        {...anchoring}
        testID={question.request.path}
        data={rows}
        renderItem={drawRow}
        keyExtractor={keyOf}
        ListEmptyComponent={pages ? empty : <Unanswered answer={answer} />}
        ListFooterComponent={pages?.at(-1)?.next ? rest : null}
        onEndReached={() => setEndSeenAt(rows?.length)}
        onEndReachedThreshold={1.5}
        refreshing={answer.refreshing}
        onRefresh={answer.onRefresh}
        contentContainerStyle={styles.inset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: {paddingTop: 12, paddingBottom: 4},
  rest: {padding: gutter},
});
