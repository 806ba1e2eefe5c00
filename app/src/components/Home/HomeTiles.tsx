import {useNavigation} from '@react-navigation/native';
import {formatMoney, type Dashboard} from '@wfs/domain';
import {memo, type ReactElement} from 'react';
import {tilesFor} from '../../features/dashboard/questions';
import {useSession} from '../../hooks/useSession';
import {formatCount} from '../../utils/numbers';
import {StatGrid, StatTile} from '../ui/StatTile';
import {TILES} from './tiles';

export const HomeTiles = memo(
  ({figures}: {figures: Dashboard}): ReactElement => {
    const {navigate} = useNavigation();
    const {user, company} = useSession();
    const written = (figure: string | number): string =>
      typeof figure === 'string'
        ? formatMoney(figure, company.currency)
        : formatCount(figure);

    return (
      <StatGrid>
        {tilesFor(user).map(
          tile =>
            figures[tile] !== undefined && (
              <StatTile
                key={tile}
                {...TILES[tile].face}
                value={written(figures[tile])}
                onPress={() => navigate('TileList', {tile})}
              />
            ),
        )}
      </StatGrid>
    );
  },
);
