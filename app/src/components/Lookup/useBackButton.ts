import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler} from 'react-native';

/** While `onBack` is given, Android's Back calls it and stays in this tab. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      const subscription =
        onBack &&
        BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        });
      return () => subscription?.remove();
    }, [onBack]),
  );
}
