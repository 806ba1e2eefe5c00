import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {palette} from '../../constants/theme';
import {notesSeen} from '../../features/orders/memosSlice';
import {useTextScale} from '../../hooks/useTextScale';
import {useAppStore} from '../../store/hooks';
import {AppText, lineHeightOf} from '../ui/AppText';
import {Pill} from '../ui/Pill';
import {SteadyCard} from './SteadyCard';
import {useOrderFields} from './useOrderFields';

const FOLDED_LINES = 3;
const PADDING = 8;

export function NotesCard({orderId}: {orderId: string}): ReactElement {
  const {dispatch, getState} = useAppStore();
  const {notes} = useOrderFields(orderId, 'notes');
  // The flag stays for this whole visit, unless the user unfolds the notes.
  const [known, setKnown] = useState(
    () => getState().memos[orderId]?.seenNotes ?? notes,
  );
  const changed = notes !== known;

  useEffect(() => {
    dispatch(notesSeen({orderId, notes}));
  }, [dispatch, orderId, notes]);

  const text = notes.trim();
  return (
    <SteadyCard
      title="Notes"
      icon={StickyNote}
      aside={changed && <Pill label="Changed" tone="orange" />}
      style={changed && styles.flagged}
      foldAt={PADDING + FOLDED_LINES * lineHeightOf('small') * useTextScale()}
      onUnfold={() => setKnown(notes)}>
      <AppText
        selectable
        color={text ? palette.ink : palette.inkMuted}
        style={styles.notes}>
        {text || 'No notes'}
      </AppText>
    </SteadyCard>
  );
}

const styles = StyleSheet.create({
  flagged: {borderColor: palette.brand},
  notes: {paddingHorizontal: 12, paddingVertical: PADDING},
});
