import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {isScan} from '../../features/catalogue/search';
import {useAppStore} from '../../store/hooks';
import {SearchBox} from '../ui/SearchBox';

interface Props {
  typed: string;
  onType(text: string): void;
  onScan(code: string): void;
}

/** Also takes a handheld scanner, which types a code and Enter, and is ready for its next scan. */
export function ProductSearchBox({typed, onType, onScan}: Props): ReactElement {
  const {getState} = useAppStore();
  const lastWasScan = useRef(false);
  const [returns, setReturns] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (lastWasScan.current) {
        lastWasScan.current = false;
        setReturns(count => count + 1);
      }
    }, []),
  );

  return (
    <SearchBox
      key={returns}
      autoFocus={returns > 0}
      label="Search products"
      placeholder="Name, SKU or barcode"
      value={typed}
      onChangeText={text => {
        lastWasScan.current = false;
        onType(text);
      }}
      submitBehavior="submit"
      onSubmitEditing={({nativeEvent: {text}}) => {
        lastWasScan.current = isScan(getState().catalogue.chunks, text);
        if (lastWasScan.current) {
          onScan(text);
        } else {
          Keyboard.dismiss();
        }
      }}
    />
  );
}
