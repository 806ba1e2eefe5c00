import type {Dashboard} from '@wfs/domain';
import type {ReactElement} from 'react';
import {RefreshControl, ScrollView} from 'react-native';
import {AnswerBanner} from '../../components/Answers/AnswerBanner';
import {Unanswered} from '../../components/Answers/Unanswered';
import {useAnswer} from '../../components/Answers/useAnswer';
import {HomeTiles} from '../../components/Home/HomeTiles';
import {Greeting} from '../../components/Home/Greeting';
import {Screen} from '../../components/ui/Screen';
import {TopBar} from '../../components/ui/TopBar';
import {DASHBOARD} from '../../features/dashboard/questions';

export function DashboardScreen(): ReactElement {
  const answer = useAnswer<Dashboard>(DASHBOARD);
  const figures = answer.pages?.[0];
  return (
    <Screen>
      <TopBar title="Home" />
      <AnswerBanner answer={answer} />
      <ScrollView
        refreshControl={
          <RefreshControl
            refreshing={answer.refreshing}
            onRefresh={answer.onRefresh}
          />
        }>
        <Greeting />
        {figures ? (
          <HomeTiles figures={figures} />
        ) : (
          <Unanswered answer={answer} />
        )}
      </ScrollView>
    </Screen>
  );
}
