import type {ReactElement} from 'react';
import {TileRows} from '../../components/Home/TileRows';
import {TILES} from '../../components/Home/tiles';
import {NoAccess} from '../../components/ui/NoAccess';
import {Screen} from '../../components/ui/Screen';
import {TopBar} from '../../components/ui/TopBar';
import {tilesFor} from '../../features/dashboard/questions';
import {useSession} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';

export function TileListScreen({
  route,
  navigation,
}: ScreenProps<'TileList'>): ReactElement {
  const {user} = useSession();
  const tile = tilesFor(user).find(each => each === route.params.tile);
  const face = tile && TILES[tile].face;
  return (
    <Screen>
      <TopBar
        title={face?.label ?? 'Home'}
        subtitle={face?.note}
        onBack={navigation.goBack}
      />
      {tile ? <TileRows key={tile} tile={tile} /> : <NoAccess />}
    </Screen>
  );
}
