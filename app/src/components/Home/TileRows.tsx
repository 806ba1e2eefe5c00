import type {DashboardRows, DashboardTile} from '@wfs/domain';
import type {ReactElement} from 'react';
import {rowsBehind} from '../../features/dashboard/questions';
import {AnswerList} from '../Answers/AnswerList';
import {EmptyState} from '../ui/EmptyState';
import {TILES} from './tiles';

export function TileRows<Tile extends DashboardTile>({
  tile,
}: {
  tile: Tile;
}): ReactElement {
  const {face, Card, empty} = TILES[tile];
  return (
    <AnswerList<DashboardRows[Tile]>
      question={rowsBehind(tile)}
      Card={Card}
      empty={<EmptyState icon={face.icon} {...empty} />}
    />
  );
}
