import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useCan} from '../../hooks/useSession';
import {CatalogueBanner} from '../Catalogue/CatalogueBanner';
import {useFreshStock} from '../Catalogue/useFreshStock';
import {NoAccess} from '../ui/NoAccess';
import {Screen} from '../ui/Screen';
import {TopBar} from '../ui/TopBar';

/** The frame of the screens that open from the Count tab. */
export function CountPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const {goBack} = useNavigation();
  const allowed = useCan('count');
  useFreshStock();
  return (
    <Screen>
      <TopBar title={title} onBack={goBack} />
      <CatalogueBanner />
      {allowed ? children : <NoAccess />}
    </Screen>
  );
}
